// These schemas check a form against its tenancy, which the stored records' schemas cannot see.
import { z } from 'zod/v3';

import { isValidDay } from '../days.js';
import { MAX_AMOUNT } from '../money.js';
import {
  amountField,
  createEnumField,
  createObjectSchema,
  dayField,
  makeOptional,
} from '../schemas/fields.js';
import { indexRiseFields, PAYMENT_KINDS, settlementFields } from '../schemas/tenancy.js';
import { computeMaxRent, getEarliestRiseDate } from './indexRise.js';
import { computeLedger } from './ledger.js';
import { computeArrearsBeforeDeposit, findSettlement } from './settlement.js';

const addFieldError = (context, field, errorCode) =>
  context.addIssue({ code: 'custom', path: [field], message: errorCode });

const createDateRule =
  (isRefused, errorCode) =>
  ({ date }, context) => {
    if (isValidDay(date) && isRefused(date)) addFieldError(context, 'date', errorCode);
  };

const listTenancyPeriodRules = ({ startDate, endDate }) => [
  createDateRule((date) => date < startDate, 'beforeTenancy'),
  createDateRule((date) => endDate !== null && date > endDate, 'afterTenancy'),
];

const createPastDateRule = (today) => createDateRule((date) => date > today, 'dayInFuture');

export const createRentChangeSchema = (terms) =>
  createObjectSchema(
    { monthlyRent: amountField, date: dayField },
    ...listTenancyPeriodRules(terms),
  );

/** `isOpenEnded` in the input gives a null date. With `mustExtend`, the end has to move later. */
export const createEndChangeSchema = ({ startDate, endDate }, { mustExtend = false } = {}) =>
  z.preprocess(
    ({ date, isOpenEnded }) => ({ date: isOpenEnded ? null : date }),
    createObjectSchema(
      { date: dayField.nullable() },
      createDateRule((date) => date < startDate, 'beforeTenancy'),
      createDateRule((date) => mustExtend && date <= endDate, 'notAfterCurrentEnd'),
    ),
  );

const indexesSchema = z.object(indexRiseFields).pick({ oldIndex: true, newIndex: true });

/** Returns the highest lawful rent, or undefined until both indexes in `values` are valid. */
export const previewMaxRent = (baseRent, values) => {
  const indexes = indexesSchema.safeParse(values).data;
  return indexes && computeMaxRent(baseRent.monthlyRent, indexes);
};

const createRiseAmountRule = (baseRent) => (values, context) => {
  const maxRent = previewMaxRent(baseRent, values);
  if (maxRent === undefined) return;
  const monthlyRent = amountField.safeParse(values.monthlyRent).data ?? maxRent;
  if (maxRent <= baseRent.monthlyRent) addFieldError(context, 'newIndex', 'indexNotRisen');
  else if (monthlyRent > maxRent) addFieldError(context, 'monthlyRent', 'aboveMaxRent');
  else if (monthlyRent <= baseRent.monthlyRent) addFieldError(context, 'monthlyRent', 'notARise');
  else if (monthlyRent > MAX_AMOUNT) addFieldError(context, 'monthlyRent', 'amountTooLarge');
};

const createRiseDateRule =
  (baseRent) =>
  ({ date, noticeDate }, context) => {
    if (!isValidDay(date) || !isValidDay(noticeDate)) return;
    if (date < getEarliestRiseDate(baseRent, noticeDate)) {
      addFieldError(context, 'date', 'riseTooEarly');
    }
  };

/** Parses to the fields of a rent change. A blank `monthlyRent` gives the highest lawful rent. */
export const createIndexRiseSchema = (terms, baseRent) =>
  createObjectSchema(
    { ...indexRiseFields, monthlyRent: makeOptional(amountField), date: dayField },
    createRiseAmountRule(baseRent),
    createRiseDateRule(baseRent),
    ...listTenancyPeriodRules(terms),
  ).transform(({ date, monthlyRent, ...indexRise }) => ({
    date,
    monthlyRent: monthlyRent ?? computeMaxRent(baseRent.monthlyRent, indexRise),
    indexRise,
  }));

/** `paymentId` names the payment that is being edited, if any. */
export const createPaymentSchema = (contract, books, today, paymentId) => {
  const payments = books.payments.filter(({ id }) => id !== paymentId);
  const getOwed = (day) => computeLedger(contract, { ...books, payments }, day).owed;

  // A write-off is a deduction, so its rent must have been owed on its date and still be unpaid.
  const requireOwedRent = ({ kind, amount, date }, context) => {
    if (kind !== 'write_off' || !dayField.safeParse(date).success) return;
    if (amount > Math.min(getOwed(date), getOwed(today))) {
      addFieldError(context, 'amount', 'writeOffAboveOwed');
    }
  };

  return createObjectSchema(
    { kind: createEnumField(PAYMENT_KINDS), amount: amountField, date: dayField },
    createPastDateRule(today),
    requireOwedRent,
  );
};

export const createSettlementSchema = (contract, books, today) => {
  // The saved arrears stay valid after the tenant has paid the part that the deposit did not cover.
  const maxArrears = Math.max(
    computeArrearsBeforeDeposit(contract, books, today),
    findSettlement(contract, books.tenancyChanges)?.arrears ?? 0,
  );

  const requireFoundedDeductions = ({ arrears, damage, damageNote }, context) => {
    if (arrears > maxArrears) addFieldError(context, 'arrears', 'arrearsAboveUnpaid');
    if (damage > 0 && !damageNote?.trim()) addFieldError(context, 'damageNote', 'required');
  };

  return createObjectSchema(
    { ...settlementFields, date: dayField },
    createDateRule((date) => date < contract.startDate, 'beforeTenancy'),
    createPastDateRule(today),
    requireFoundedDeductions,
  );
};

import { z } from 'zod/v3';

import {
  amountField,
  createEnumField,
  createNumberField,
  dayField,
  depositField,
  idField,
  importFields,
  instantField,
  makeOptional,
  nameField,
  noteField,
} from './fields.js';

export const PAYMENT_KINDS = ['payment', 'from_deposit', 'write_off'];

const tenancyRecordSchema = z.object({ houseId: idField, contractId: idField, date: dayField });

// `createdAt` decides which of two end changes, or two rent changes for one day, applies.
const changeSchema = tenancyRecordSchema.extend({ createdAt: instantField.optional() });

const priceIndexField = createNumberField(1, 1000, 'priceIndexInvalid');

export const indexRiseFields = {
  oldIndex: priceIndexField,
  newIndex: priceIndexField,
  noticeDate: dayField,
};

// Like a deposit, each deduction is 0 when it is left blank.
export const settlementFields = {
  arrears: depositField,
  damage: depositField,
  damageNote: noteField,
};

export const tenancyChangeSchema = z.discriminatedUnion('kind', [
  changeSchema.extend({
    kind: z.literal('rent'),
    monthlyRent: amountField,
    indexRise: makeOptional(z.object(indexRiseFields)),
  }),
  // A null date continues the tenancy with no end date.
  changeSchema.extend({ kind: z.literal('end'), date: dayField.nullable() }),
  changeSchema.extend({ kind: z.literal('settlement'), ...settlementFields }),
]);

export const paymentSchema = tenancyRecordSchema.extend({
  kind: createEnumField(PAYMENT_KINDS),
  amount: amountField,
  recoveredWriteOffs: z
    .array(z.object({ date: dayField, amount: amountField }))
    .max(120)
    .optional(),
  ...importFields,
});

export const otherIncomeSchema = z.object({
  houseId: idField,
  text: nameField,
  date: dayField,
  amount: amountField,
  ...importFields,
});

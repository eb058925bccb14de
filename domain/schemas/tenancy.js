import { z } from 'zod/v3';

import {
  amountField,
  createEnumField,
  dayField,
  idField,
  importFields,
  instantField,
  nameField,
} from './fields.js';

export const PAYMENT_KINDS = ['payment', 'from_deposit', 'write_off'];

const tenancyRecordSchema = z.object({ houseId: idField, contractId: idField, date: dayField });

// `createdAt` decides which of two end changes, or two rent changes for one day, applies.
const changeSchema = tenancyRecordSchema.extend({ createdAt: instantField.optional() });

export const tenancyChangeSchema = z.discriminatedUnion('kind', [
  changeSchema.extend({ kind: z.literal('rent'), monthlyRent: amountField }),
  changeSchema.extend({ kind: z.literal('end') }),
]);

export const paymentSchema = tenancyRecordSchema.extend({
  kind: createEnumField(PAYMENT_KINDS),
  amount: amountField,
  ...importFields,
});

export const otherIncomeSchema = z.object({
  houseId: idField,
  text: nameField,
  date: dayField,
  amount: amountField,
  ...importFields,
});

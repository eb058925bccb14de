import { z } from 'zod/v3';

import {
  amountField,
  createEnumField,
  dayField,
  idField,
  importFields,
  nameField,
} from './fields.js';

export const PAYMENT_KINDS = ['payment', 'from_deposit', 'write_off'];

const tenancyRecordSchema = z.object({ houseId: idField, contractId: idField, date: dayField });

export const tenancyChangeSchema = z.discriminatedUnion('kind', [
  tenancyRecordSchema.extend({ kind: z.literal('rent'), monthlyRent: amountField }),
  tenancyRecordSchema.extend({ kind: z.literal('end') }),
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

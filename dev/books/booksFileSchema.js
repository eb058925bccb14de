import { z } from 'zod/v3';

import { CONTRACT_STATUSES } from '../../domain/contracts/signingStateMachine.js';
import { removeSeparators } from '../../domain/identifiers.js';
import { createBooksFileSchema } from '../../domain/schemas/booksFile.js';
import { dueDayField } from '../../domain/schemas/contract.js';
import { depreciationItemSchema } from '../../domain/schemas/depreciationItem.js';
import { expenseTemplateSchema } from '../../domain/schemas/expense.js';
import {
  amountField,
  dayField,
  makeOptional,
  nameField,
  requireEndAfterStart,
} from '../../domain/schemas/fields.js';
import { houseSchema } from '../../domain/schemas/house.js';
import { DEFAULT_TAX_RATE, profileSchema } from '../../domain/schemas/profile.js';
import {
  otherIncomeSchema,
  paymentSchema,
  tenancyChangeSchema,
} from '../../domain/schemas/tenancy.js';

const id = z.string().min(1);
const recordIds = { id, houseId: id };
const contractRecordIds = { ...recordIds, contractId: id };

const contractSchema = z
  .object({
    ...recordIds,
    tenantName: nameField,
    startDate: dayField,
    endDate: dayField.nullable().default(null),
    monthlyRent: amountField,
    status: z.enum(CONTRACT_STATUSES),
    dueDay: dueDayField,
  })
  .superRefine(requireEndAfterStart);

const staySchema = z
  .object({
    ...recordIds,
    guestName: nameField,
    startDate: dayField,
    endDate: dayField,
    monthlyRent: makeOptional(amountField),
    totalPrice: makeOptional(amountField),
  })
  .superRefine(requireEndAfterStart)
  .refine(
    ({ monthlyRent, totalPrice }) => (monthlyRent === undefined) !== (totalPrice === undefined),
    'expected exactly one of monthlyRent and totalPrice',
  );

const SCHEMA_BY_COLLECTION = {
  houses: houseSchema
    .pick({ name: true, taxSettings: true, decliningFromYear: true })
    .extend({ id }),
  contracts: contractSchema,
  shortTermRentals: staySchema,
  expenses: expenseTemplateSchema.extend({ ...recordIds, date: dayField }),
  depreciationItems: depreciationItemSchema.extend(recordIds),
  tenancyChanges: z.discriminatedUnion(
    'kind',
    tenancyChangeSchema.options.map((schema) => schema.extend(contractRecordIds)),
  ),
  payments: paymentSchema.extend(contractRecordIds),
  otherIncomes: otherIncomeSchema.extend(recordIds),
};

/** Validates only the fields that the calculations read, so a file can omit personal details. */
export const booksFileSchema = createBooksFileSchema(SCHEMA_BY_COLLECTION, {
  profile: z.object({
    taxId: makeOptional(z.string().transform(removeSeparators)),
    taxRate: profileSchema.shape.taxRate.default(DEFAULT_TAX_RATE),
  }),
});

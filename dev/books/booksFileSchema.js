// Only the fields that the calculations read are validated, so a file can omit personal details.
import { z } from 'zod/v3';

import { removeSeparators } from '../../domain/identifiers.js';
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

const CONTRACT_STATUSES = ['draft', 'sent', 'partially_signed', 'signed', 'cancelled', 'rejected'];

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

// A repeated record would count twice, and one without a house would not count at all.
const requireConsistentIds = (books, context) => {
  const houseIds = new Set(books.houses.map((house) => house.id));
  for (const collection of Object.keys(SCHEMA_BY_COLLECTION)) {
    const seenIds = new Set();
    books[collection].forEach((record, index) => {
      const addIssue = (field, message) =>
        context.addIssue({ code: 'custom', path: [collection, index, field], message });
      if (seenIds.has(record.id)) addIssue('id', 'duplicate id');
      if (record.houseId && !houseIds.has(record.houseId)) addIssue('houseId', 'unknown house');
      seenIds.add(record.id);
    });
  }
};

export const booksFileSchema = z
  .object({
    format: z.literal(1),
    profile: z.object({
      taxId: makeOptional(z.string().transform(removeSeparators)),
      taxRate: profileSchema.shape.taxRate.default(DEFAULT_TAX_RATE),
    }),
    ...Object.fromEntries(
      Object.entries(SCHEMA_BY_COLLECTION).map(([collection, schema]) => [
        collection,
        z.array(schema).default([]),
      ]),
    ),
  })
  .superRefine(requireConsistentIds);

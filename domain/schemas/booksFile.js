import { z } from 'zod/v3';

import { CONTRACT_STATUSES } from '../contracts/signingStateMachine.js';
import { removeSeparators } from '../identifiers.js';
import { dueDayField } from './contract.js';
import { depreciationItemSchema } from './depreciationItem.js';
import { expenseTemplateSchema } from './expense.js';
import { amountField, dayField, makeOptional, nameField, requireEndAfterStart } from './fields.js';
import { houseSchema } from './house.js';
import { DEFAULT_TAX_RATE, profileSchema } from './profile.js';
import { otherIncomeSchema, paymentSchema, tenancyChangeSchema } from './tenancy.js';

export const BOOKS_FILE_FORMAT = 1;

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
const requireConsistentIds = (books, collections, context) => {
  const houseIds = new Set(books.houses.map((house) => house.id));
  for (const collection of collections) {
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

/** Builds the schema of a books file from its records' schemas and its other top-level fields. */
export const createBooksFileSchema = (schemaByCollection, topLevelFields) =>
  z
    .object({
      format: z.literal(BOOKS_FILE_FORMAT),
      ...topLevelFields,
      ...Object.fromEntries(
        Object.entries(schemaByCollection).map(([collection, schema]) => [
          collection,
          z.array(schema).default([]),
        ]),
      ),
    })
    .superRefine((books, context) =>
      requireConsistentIds(books, Object.keys(schemaByCollection), context),
    );

/** Validates only the fields that the calculations read, so a file can omit personal details. */
export const booksFileSchema = createBooksFileSchema(SCHEMA_BY_COLLECTION, {
  profile: z.object({
    taxId: makeOptional(z.string().transform(removeSeparators)),
    taxRate: profileSchema.shape.taxRate.default(DEFAULT_TAX_RATE),
  }),
});

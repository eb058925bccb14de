import { z } from 'zod/v3';

import {
  amountField,
  createEnumField,
  dayField,
  idField,
  importFields,
  nameField,
} from './fields.js';

export const EXPENSE_CATEGORIES = [
  'maintenance',
  'electricity',
  'insurance',
  'municipal_fees',
  'cleaning',
  'common_costs',
  'property_tax',
  'improvement',
  'loan',
  'other',
];

export const expenseTemplateSchema = z.object({
  category: createEnumField(EXPENSE_CATEGORIES),
  supplier: nameField,
  amount: amountField,
});

export const expenseSchema = expenseTemplateSchema.extend({
  houseId: idField,
  date: dayField,
  recurringRuleId: idField.optional(),
  ...importFields,
});

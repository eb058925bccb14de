import { expenseTemplateSchema } from './expense.js';
import {
  createEnumField,
  createObjectSchema,
  dayField,
  idField,
  makeOptional,
  requireEndAfterStart,
} from './fields.js';

export const FREQUENCIES = ['weekly', 'monthly', 'quarterly', 'yearly'];

export const recurringRuleSchema = createObjectSchema(
  {
    houseId: idField,
    template: expenseTemplateSchema,
    frequency: createEnumField(FREQUENCIES),
    startDate: dayField,
    endDate: makeOptional(dayField),
  },
  requireEndAfterStart,
);

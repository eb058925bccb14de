import { z } from 'zod/v3';

import { expenseSchema } from '../../domain/schemas/expense';
import {
  createEnumField,
  createObjectSchema,
  dayField,
  makeOptional,
  requireEndAfterStart,
} from '../../domain/schemas/fields';
import { FREQUENCIES } from '../../domain/schemas/recurringRule';

// The form hides endDate for a single expense, so a leftover value must not block the save.
const omitHiddenEndDate = (values) => (values.isRecurring ? values : { ...values, endDate: '' });

export const expenseFormSchema = z.preprocess(
  omitHiddenEndDate,
  createObjectSchema(
    {
      ...expenseSchema.shape,
      isRecurring: z.boolean(),
      frequency: createEnumField(FREQUENCIES),
      endDate: makeOptional(dayField),
    },
    ({ date, endDate }, context) => requireEndAfterStart({ startDate: date, endDate }, context),
  ),
);

export const getExpenseFormValues = (expense, { houseId, today }) => ({
  amount: '',
  supplier: '',
  houseId: houseId ?? '',
  category: '',
  date: today,
  isRecurring: false,
  frequency: 'monthly',
  endDate: '',
  ...expense,
});

export const convertToRule = ({
  houseId,
  category,
  supplier,
  amount,
  date,
  frequency,
  endDate,
}) => ({
  houseId,
  template: { category, supplier, amount },
  frequency,
  startDate: date,
  endDate,
});

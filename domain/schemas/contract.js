import {
  accountNumberField,
  amountField,
  createEnumField,
  createIntegerField,
  createObjectSchema,
  dayField,
  defaultWhenBlank,
  depositField,
  emailField,
  idField,
  instantField,
  makeOptional,
  nameField,
  requireEndAfterStart,
} from './fields.js';

export const DEPOSIT_TYPES = ['account', 'cash'];

export const contractSchema = createObjectSchema(
  {
    houseId: idField,
    tenantName: nameField,
    tenantEmail: emailField,
    startDate: dayField,
    endDate: defaultWhenBlank(dayField.nullable(), null),
    monthlyRent: amountField,
    deposit: depositField,
    depositType: createEnumField(DEPOSIT_TYPES),
    depositAccount: makeOptional(accountNumberField),
    dueDay: makeOptional(createIntegerField(1, 28, 'dueDayInvalid')),
    status: createEnumField(['draft']),
    createdAt: instantField.optional(),
  },
  requireEndAfterStart,
);

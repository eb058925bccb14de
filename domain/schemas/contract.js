import { z } from 'zod/v3';

import { LANGUAGES } from '../format.js';
import {
  accountNumberField,
  addIssue,
  amountField,
  createEnumField,
  createIntegerField,
  createObjectSchema,
  createTextField,
  dayField,
  defaultWhenBlank,
  depositField,
  emailField,
  idField,
  instantField,
  isBlank,
  makeOptional,
  nameField,
  noteField,
  requireEndAfterStart,
} from './fields.js';

export const DEFAULT_DUE_DAY = 1;
export const DEPOSIT_TYPES = ['account', 'cash'];
export const UPKEEP_OPTIONS = ['statutory', 'landlord'];
export const INCLUDED_ITEMS = [
  'electricity',
  'heating',
  'internet',
  'tv',
  'furniture',
  'appliances',
  'parking',
  'storage',
];

// Each default is what husleieloven provides when the parties have agreed nothing else.
const DEFAULT_TERMS = {
  language: 'nb',
  canEndEarly: true,
  noticeMonths: 3,
  landlordLivesInHouse: false,
  included: [],
  hasIndexRises: true,
  upkeep: 'statutory',
};

export const dueDayField = makeOptional(createIntegerField(1, 28, 'dueDayInvalid'));

const termsSchema = z.object({
  language: makeOptional(createEnumField(LANGUAGES)),
  canEndEarly: makeOptional(z.boolean()),
  noticeMonths: makeOptional(createIntegerField(1, 12, 'noticeMonthsInvalid')),
  shortTermReason: noteField,
  landlordLivesInHouse: makeOptional(z.boolean()),
  homeDescription: noteField,
  rentAccount: makeOptional(accountNumberField),
  included: makeOptional(z.array(createEnumField(INCLUDED_ITEMS)).max(INCLUDED_ITEMS.length)),
  hasIndexRises: makeOptional(z.boolean()),
  upkeep: makeOptional(createEnumField(UPKEEP_OPTIONS)),
  ownTerms: makeOptional(createTextField(5000)),
  landlordAddress: makeOptional(createTextField(200)),
  landlordPhone: makeOptional(createTextField(30)),
});

const requireDepositAccount = ({ deposit, depositType, depositAccount }, context) => {
  if (depositType === 'account' && deposit > 0 && isBlank(depositAccount)) {
    addIssue(context, ['depositAccount'], 'depositAccountRequired');
  }
};

// The form hides depositAccount for a cash deposit, so a leftover value must not block the save.
const omitUnusedDepositAccount = (input) => {
  const { depositAccount, ...otherFields } = input ?? {};
  return otherFields.depositType === 'cash' ? otherFields : input;
};

export const contractSchema = z.preprocess(
  omitUnusedDepositAccount,
  createObjectSchema(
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
      dueDay: dueDayField,
      terms: makeOptional(termsSchema),
      status: createEnumField(['draft']),
      createdAt: instantField.optional(),
    },
    requireEndAfterStart,
    requireDepositAccount,
  ),
);

/** Returns `contract.terms` with a default for each unset choice. Unset texts stay undefined. */
export const getContractTerms = ({ terms }) => {
  const setEntries = Object.entries(terms ?? {}).filter(([, value]) => !isBlank(value));
  return { ...DEFAULT_TERMS, ...Object.fromEntries(setEntries) };
};

import { getContractTerms } from '../../../domain/schemas/contract.js';
import { RECORD_SCHEMAS } from '../../../domain/schemas/recordSchemas.js';
import {
  buildAttachment,
  buildContract,
  buildDepreciationItem,
  buildExpense,
  buildHouse,
  buildOtherIncome,
  buildPayment,
  buildProfile,
  buildRecurringRule,
  buildRentChange,
  buildStay,
} from '../../support/books.js';

const VALID_RECORDS = {
  profiles: buildProfile(),
  houses: buildHouse(),
  contracts: buildContract({ status: 'draft' }),
  shortTermRentals: buildStay(),
  expenses: buildExpense(),
  recurringRules: buildRecurringRule(),
  depreciationItems: buildDepreciationItem(),
  tenancyChanges: buildRentChange(buildContract()),
  payments: buildPayment(buildContract()),
  otherIncomes: buildOtherIncome(),
  attachments: buildAttachment(buildExpense()),
};

const parseRecord = (collection, fields) =>
  RECORD_SCHEMAS[collection].safeParse({ ...VALID_RECORDS[collection], ...fields });

const listErrors = (collection, fields) =>
  parseRecord(collection, fields).error?.issues.map(
    ({ path, message }) => `${path.join('.')}: ${message}`,
  ) ?? [];

test.each(Object.keys(RECORD_SCHEMAS))(
  '%s keeps its own fields and strips all others',
  (collection) => {
    const { id, ...expected } = VALID_RECORDS[collection];
    expect(parseRecord(collection, { role: 'admin', lastGenerated: '2026-01-01' }).data).toEqual(
      expected,
    );
  },
);

describe.each([
  ['expenses', 'amount', 1, 0, 'amountNotPositive'],
  ['expenses', 'amount', 100_000_000_00, 100_000_000_01, 'amountTooLarge'],
  ['expenses', 'date', '2028-02-29', '2026-02-29', 'dayInvalid'],
  ['expenses', 'date', '1970-01-01', '1969-12-31', 'yearOutOfRange'],
  ['expenses', 'date', '2099-12-31', '2100-01-01', 'yearOutOfRange'],
  ['expenses', 'supplier', 'A', '  ', 'required'],
  ['expenses', 'category', 'loan', 'travel', 'required'],
  ['houses', 'name', 'a'.repeat(60), 'a'.repeat(61), 'tooLong:60'],
  ['houses', 'address', '', 'a'.repeat(201), 'tooLong:200'],
  ['contracts', 'endDate', '2026-01-02', '2026-01-01', 'endNotAfterStart'],
  ['contracts', 'deposit', 0, -1, 'amountNotPositive'],
  ['contracts', 'dueDay', 1, 0, 'dueDayInvalid'],
  ['contracts', 'dueDay', 28, 29, 'dueDayInvalid'],
  ['contracts', 'tenantEmail', 'ola@example.com', 'ola@example', 'emailInvalid'],
  ['contracts', 'status', 'draft', 'signed', 'required'],
  ['shortTermRentals', 'endDate', '2026-07-02', '2026-07-01', 'endNotAfterStart'],
  ['recurringRules', 'endDate', '', '2025-12-31', 'endNotAfterStart'],
  ['depreciationItems', 'lifetimeYears', 1, 0, 'lifetimeInvalid'],
  ['depreciationItems', 'lifetimeYears', 30, 31, 'lifetimeInvalid'],
  ['depreciationItems', 'lifetimeYears', 2, 2.5, 'lifetimeInvalid'],
  ['tenancyChanges', 'monthlyRent', 1, undefined, 'required'],
  ['payments', 'kind', 'write_off', 'refund', 'required'],
  ['profiles', 'taxId', '', '10915596785', 'taxIdInvalid'],
  ['profiles', 'taxRate', 0.185, 22, 'taxRateInvalid'],
  ['attachments', 'sizeBytes', 10_485_760, 10_485_761, 'fileTooLarge'],
])('%s.%s', (collection, field, validValue, invalidValue, errorCode) => {
  test(`accepts "${validValue}"`, () => {
    expect(listErrors(collection, { [field]: validValue })).toEqual([]);
  });

  test(`reports ${errorCode} for "${invalidValue}"`, () => {
    expect(listErrors(collection, { [field]: invalidValue })).toEqual([`${field}: ${errorCode}`]);
  });
});

test.each([
  ['', 'required'],
  ['abc', 'amountInvalid'],
  ['3,000', 'amountAmbiguous'],
  [19.99, 'amountInvalid'],
])('the amount %p reports %s', (amount, errorCode) => {
  expect(listErrors('expenses', { amount })).toEqual([`amount: ${errorCode}`]);
});

test.each([
  ['', 'required'],
  [null, 'required'],
  ['31.01.2026', 'dayInvalid'],
])('the start date %p reports only %s', (startDate, errorCode) => {
  expect(listErrors('contracts', { startDate })).toEqual([`startDate: ${errorCode}`]);
});

test.each([
  ['contracts', 'deposit', '', 0],
  ['contracts', 'endDate', '', null],
  ['contracts', 'tenantEmail', ' Ola@Example.com ', 'ola@example.com'],
  ['profiles', 'taxId', '109155 96784', '10915596784'],
  ['houses', 'name', ' Hytta ', 'Hytta'],
])('%s.%s stores %p as %p', (collection, field, input, expected) => {
  expect(parseRecord(collection, { [field]: input }).data[field]).toBe(expected);
});

test('a cross-field error is reported together with a field error', () => {
  expect(listErrors('contracts', { monthlyRent: '', endDate: '2025-01-01' })).toEqual([
    'monthlyRent: required',
    'endDate: endNotAfterStart',
  ]);
});

describe('deposit account', () => {
  test.each(['8601.11.17947', '8601 11 17947'])('%s is stored as digits', (depositAccount) => {
    expect(
      parseRecord('contracts', { depositType: 'account', depositAccount }).data.depositAccount,
    ).toBe('86011117947');
  });

  test.each([
    ['', 'depositAccountRequired'],
    ['12345678901', 'accountNumberInvalid'],
  ])('%p reports %s', (depositAccount, errorCode) => {
    expect(listErrors('contracts', { depositType: 'account', depositAccount })).toEqual([
      `depositAccount: ${errorCode}`,
    ]);
  });

  test('it is optional without a deposit', () => {
    expect(listErrors('contracts', { depositType: 'account', deposit: '' })).toEqual([]);
  });

  test('it is dropped for a cash deposit', () => {
    expect(
      parseRecord('contracts', { depositType: 'cash', depositAccount: '123' }).data,
    ).not.toHaveProperty('depositAccount');
  });
});

test.each([
  ['no price', { totalPrice: undefined }],
  ['two prices', { monthlyRent: 10_000_00 }],
])('a stay with %s has an error on both price fields', (_, fields) => {
  expect(listErrors('shortTermRentals', fields)).toEqual([
    'monthlyRent: required',
    'totalPrice: required',
  ]);
});

describe('tax settings', () => {
  const setting = { fromYear: 2026, use: 'rental', sharePercent: 100 };

  test.each([-1, 100.01])('a share of %p is invalid', (sharePercent) => {
    expect(listErrors('houses', { taxSettings: [{ ...setting, sharePercent }] })).toEqual([
      'taxSettings.0.sharePercent: shareInvalid',
    ]);
  });

  test('a year cannot be repeated', () => {
    expect(listErrors('houses', { taxSettings: [setting, setting] })).toEqual([
      'taxSettings.1.fromYear: yearRepeated',
    ]);
  });
});

test('getContractTerms fills in only the unset terms', () => {
  expect(getContractTerms({ terms: { canEndEarly: false, noticeMonths: '' } })).toMatchObject({
    canEndEarly: false,
    noticeMonths: 3,
  });
});

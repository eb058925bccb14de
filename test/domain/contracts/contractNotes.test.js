import { listContractNotes } from '../../../domain/contracts/contractNotes.js';
import { buildContract } from '../../support/books.js';

const listNotes = (fields) =>
  listContractNotes(buildContract({ endDate: '2028-12-31', depositType: 'account', ...fields }));

test.each([
  ['a term of exactly three years', {}],
  ['no end date', { endDate: null }],
  ['a short term with a reason', { endDate: '2026-06-30', terms: { shortTermReason: 'Own use' } }],
  [
    "one year in the landlord's house",
    { endDate: '2026-12-31', terms: { landlordLivesInHouse: true } },
  ],
  ["a deposit of exactly six months' rent", { deposit: 60_000_00 }],
  ['a cash deposit of 0', { deposit: 0, depositType: 'cash' }],
  ['an unparsed rent', { monthlyRent: 'abc' }],
  ['an empty start date', { startDate: '' }],
  ['an end date before the start date', { endDate: '2025-01-01' }],
])('%s gets no note', (_, fields) => {
  expect(listNotes(fields)).toEqual([]);
});

test('an empty form gets no note', () => {
  expect(listContractNotes({})).toEqual([]);
});

test.each([
  ['one day under three years', { endDate: '2028-12-30' }, 3],
  ['with a blank reason', { endDate: '2026-06-30', terms: { shortTermReason: ' ' } }, 3],
  [
    "one day under a year in the landlord's house",
    { endDate: '2026-12-30', terms: { landlordLivesInHouse: true } },
    1,
  ],
])('a term %s needs a reason', (_, fields, minYears) => {
  expect(listNotes(fields)).toEqual([
    { code: 'termNeedsReason', field: 'endDate', details: { minYears } },
  ]);
});

test("a deposit one øre above six months' rent is above the cap", () => {
  expect(listNotes({ deposit: 60_000_01 })).toEqual([
    { code: 'depositAboveCap', field: 'deposit', details: { maxDeposit: 60_000_00 } },
  ]);
});

test('a cash deposit gets a note', () => {
  expect(listNotes({ depositType: 'cash' })).toEqual([
    { code: 'depositInCash', field: 'depositType', details: {} },
  ]);
});

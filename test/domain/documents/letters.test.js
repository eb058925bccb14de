import { createLetter } from '../../../domain/documents/letters/createLetter.js';
import { createReminder } from '../../../domain/documents/letters/createReminder.js';
import { computeLedger } from '../../../domain/tenancy/ledger.js';
import { getTenancyTerms } from '../../../domain/tenancy/terms.js';
import {
  buildBooks,
  buildContract,
  buildHouse,
  buildPayment,
  buildProfile,
  buildRentChange,
  buildSettlement,
} from '../../support/books.js';

const PARTIES = { house: buildHouse(), landlord: buildProfile() };

const buildLeaseIn = (language) =>
  buildContract({
    endDate: null,
    monthlyRent: 12_000_00,
    deposit: 36_000_00,
    terms: { language, rentAccount: '86011117947' },
  });

const normalizeSpaces = (text) => text.replaceAll('\u00a0', ' ');

const listFigureRows = (contract, change) => {
  const terms = getTenancyTerms(contract, [change]);
  const { document } = createLetter({ ...PARTIES, contract, terms, change });
  const { rows, totalRow } = document.blocks.find(({ type }) => type === 'table');
  return [...rows, totalRow].map((row) => normalizeSpaces(row.join(': ')));
};

test('the notice of an index rise shows how the new rent was reached', () => {
  const contract = buildLeaseIn('nb');
  const rise = buildRentChange(contract, {
    date: '2027-01-01',
    monthlyRent: 12_354_00,
    indexRise: { oldIndex: 101.5, newIndex: 104.5, noticeDate: '2026-11-20' },
  });
  expect(listFigureRows(contract, rise)).toEqual([
    'Månedsleie siden 1. januar 2026: 12 000 kr',
    'Indeks da denne leien ble fastsatt: 101,5',
    'Siste indeks: 104,5',
    'Endring i indeksen: 2,96 %',
    'Månedsleie fra 1. januar 2027: 12 354 kr',
  ]);
});

test('a settlement lists the deductions and the refund', () => {
  const contract = buildLeaseIn('en');
  const settlement = buildSettlement(contract, { arrears: 12_360_00, damage: 2_500_00 });
  expect(listFigureRows(contract, settlement)).toEqual([
    'Deposit: 36,000 kr',
    'Unpaid rent: −12,360 kr',
    'Damage and cleaning: −2,500 kr',
    'Returned to the tenant: 21,140 kr',
  ]);
});

test('a settlement above the deposit states what the tenant still owes', () => {
  const contract = buildLeaseIn('nb');
  expect(listFigureRows(contract, buildSettlement(contract, { arrears: 40_000_00 }))).toEqual([
    'Depositum: 36 000 kr',
    'Ubetalt leie: −40 000 kr',
    'Skader og rengjøring: 0 kr',
    'Leieren skylder fortsatt: 4 000 kr',
  ]);
});

test.each([
  [
    'en',
    '2026-01-10',
    '2,000 kr of the rent for Storgata 1, 0155 Oslo is unpaid (January 2026). Please pay to account 8601 11 17947',
  ],
  [
    'nb',
    '2026-03-10',
    '26 000 kr av leien for Storgata 1, 0155 Oslo (januar 2026 – mars 2026). Fint om du betaler til konto 8601 11 17947',
  ],
])('a reminder in %s on %s names the amount, months and account', (language, today, expected) => {
  const contract = buildLeaseIn(language);
  const ledger = computeLedger(contract, buildBooks({ payments: [buildPayment(contract)] }), today);
  expect(normalizeSpaces(createReminder({ ...PARTIES, contract, ledger }))).toContain(expected);
});

import { getLeaseFileName } from '../../../domain/documents/lease/createLease.js';
import { LEASE_TEXTS_EN } from '../../../domain/documents/lease/textsEn.js';
import { LEASE_TEXTS_NB } from '../../../domain/documents/lease/textsNb.js';
import { DEPOSIT_TYPES, INCLUDED_ITEMS, UPKEEP_OPTIONS } from '../../../domain/schemas/contract.js';
import { UNIT_TYPES } from '../../../domain/schemas/house.js';
import { buildContract } from '../../support/books.js';
import { buildLease, buildPhoto } from './leaseBuilders.js';

const listLines = (block) => {
  if (block.blocks) return block.blocks.flatMap(listLines);
  if (block.rows) return block.rows.map((row) => row.join(': '));
  if (block.signers) return block.signers.map(({ role, name }) => `____ ${role} ${name}`);
  return block.text ?? [];
};

const getLeaseText = (fields) => listLines(buildLease(fields)).join('\n').replaceAll('\u00a0', ' ');

const listKeyPaths = (value, path = '') =>
  typeof value === 'object'
    ? Object.entries(value).flatMap(([key, child]) => listKeyPaths(child, `${path}.${key}`))
    : [path];

describe('a lease with only the required fields', () => {
  test.each([
    ['nb', 'Utleier: Kari Nordmann\nkari@example.com'],
    ['nb', 'Leier: Ola Hansen\nola@example.com'],
    ['nb', 'Adresse: Storgata 1, 0155 Oslo\nBoligtype: Leilighet'],
    ['nb', 'Første leiedag: 1. januar 2026\nSiste leiedag: 31. desember 2026'],
    ['nb', 'Leie per måned: 10 000 kr\nForfall: Den 1. i hver måned'],
    ['nb', 'Depositum\nBeløp: 30 000 kr'],
    ['nb', 'Hver av partene kan si opp kontrakten i leietiden.'],
    ['nb', 'Oppsigelsesfristen er 3 måneder'],
    ['nb', 'ikke med mer enn konsumprisindeksen'],
    ['nb', 'Strøm er ikke inkludert.'],
    ['nb', '____ Utleier Kari Nordmann\n____ Leier Ola Hansen'],
    ['en', 'First day: 1 January 2026\nLast day: 31 December 2026'],
    ['en', 'Monthly rent: 10,000 kr\nDue: On day 1 of each month'],
    ['en', 'Deposit\nAmount: 30,000 kr'],
    ['en', 'The notice period is 3 months'],
    ['en', '____ Landlord Kari Nordmann\n____ Tenant Ola Hansen'],
  ])('in %s states %j', (language, expectedText) => {
    expect(getLeaseText({ terms: { language } })).toContain(expectedText);
  });

  test('is in Bokmål by default', () => {
    expect(buildLease()).toMatchObject({ language: 'nb', title: 'Leiekontrakt for bolig' });
  });

  test('numbers its sections without a gap for the absent own terms', () => {
    expect(
      getLeaseText()
        .match(/^1\d\. .+/gm)
        .slice(-3),
    ).toEqual(['12. Utflytting', '13. Lov og tvister', '14. Signaturer']);
  });

  test('mentions no appendix', () => {
    expect(getLeaseText()).not.toMatch(/vedlegg/i);
  });
});

describe('optional terms', () => {
  test.each([
    [{ canEndEarly: false }, 'Kontrakten kan ikke sies opp i den avtalte leietiden'],
    [{ noticeMonths: 1 }, 'Oppsigelsesfristen er én måned,'],
    [{ shortTermReason: 'Skal bo der selv.' }, '(husleieloven § 9-3):\nSkal bo der selv.'],
    [{ landlordLivesInHouse: true }, 'Lovens minstetid er derfor ett år'],
    [{ homeDescription: 'To rom' }, 'Beskrivelse av boligen:\nTo rom'],
    [{ rentAccount: '12345678903' }, 'Betales til konto: 1234 56 78903'],
    [{ included: ['tv'] }, 'Leien dekker også TV.'],
    [{ included: ['storage', 'electricity', 'tv'] }, 'Leien dekker også strøm, TV og bod.\n6.'],
    [{ hasIndexRises: false }, 'Utleieren gir avkall på retten til å øke leien'],
    [{ upkeep: 'landlord' }, 'Utleieren står for alt vedlikehold'],
    [{ ownTerms: 'Ingen røyking.\r\n\r\nKatt er lov.' }, 'følgende:\nIngen røyking.\nKatt er lov.'],
    [{ landlordAddress: 'Lia 2', landlordPhone: '900' }, 'Lia 2\nkari@example.com\n900'],
  ])('%j is printed', (terms, expectedText) => {
    expect(getLeaseText({ terms })).toContain(expectedText);
  });
});

describe('a lease with no end date', () => {
  const fields = { endDate: null, terms: { canEndEarly: false, shortTermReason: 'Utenlands' } };

  test('says that it is open-ended', () => {
    expect(getLeaseText(fields)).toContain('Ingen sluttdato\nLeieforholdet er tidsubestemt');
  });

  test('can always be ended by notice', () => {
    expect(getLeaseText(fields)).toContain('Oppsigelse\nOppsigelsesfristen er 3 måneder');
  });

  test('omits the clauses of a fixed term', () => {
    expect(getLeaseText(fields)).not.toMatch(/Utenlands|leietiden er løpt ut/);
  });
});

describe('the deposit', () => {
  const depositAccount = '86011117947';

  test('of 0 is stated as not agreed', () => {
    expect(getLeaseText({ deposit: 0 })).toContain('Depositum\nDet er ikke avtalt depositum.');
  });

  test('in an account has its account number', () => {
    expect(getLeaseText({ depositType: 'account', depositAccount })).toContain(
      'Depositumskonto: 8601 11 17947',
    );
  });

  test('in cash omits a leftover account number', () => {
    expect(getLeaseText({ depositType: 'cash', depositAccount })).not.toContain('8601');
  });
});

test('a house without an address is identified by its name', () => {
  expect(getLeaseText({ house: { name: 'Hytta', address: '' } })).toContain('Bolig: Hytta');
});

test('the signature section names the home', () => {
  expect(getLeaseText()).toContain('godtar denne leiekontrakten for Storgata 1, 0155 Oslo.');
});

test('the appendix numbers the photos in order', () => {
  const photos = [buildPhoto(), buildPhoto()];
  expect(buildLease({ photos }).blocks.at(-1).photos).toEqual([
    { bytes: photos[0], caption: 'Bilde 1 av 2' },
    { bytes: photos[1], caption: 'Bilde 2 av 2' },
  ]);
});

test.each([
  ['nb', 'Leiekontrakt-2026-01-01.pdf'],
  ['en', 'Lease-2026-01-01.pdf'],
])('the file name in %s is %s', (language, expectedName) => {
  expect(getLeaseFileName(buildContract({ terms: { language } }))).toBe(expectedName);
});

test('both languages have the same text keys', () => {
  expect(listKeyPaths(LEASE_TEXTS_EN)).toEqual(listKeyPaths(LEASE_TEXTS_NB));
});

test.each([
  [UNIT_TYPES, LEASE_TEXTS_NB.home.unitTypes],
  [INCLUDED_ITEMS, LEASE_TEXTS_NB.included.items],
  [DEPOSIT_TYPES, LEASE_TEXTS_NB.deposit.types],
  [UPKEEP_OPTIONS, LEASE_TEXTS_NB.upkeep.options],
])('each of %j has a text', (enumValues, texts) => {
  expect(Object.keys(texts)).toEqual(enumValues);
});

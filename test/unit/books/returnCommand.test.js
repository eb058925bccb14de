import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { XMLParser } from 'fast-xml-parser';
import { validateXML } from 'xmllint-wasm';

import {
  buildBooks,
  buildContract,
  buildDepreciationItem,
  buildHouse,
  buildProfile,
  buildStay,
} from '../../support/books.js';
import { expectRefusal, runBooksCommandOnFile } from '../../support/booksCommand.js';
import { buildExpenses, buildHouseWithUse, buildOneFlatBooks } from '../../support/taxBooks.js';

const SCHEMA_DIRECTORY = process.env.SKATTEETATEN_SCHEMAS;
const testWithSchemas = SCHEMA_DIRECTORY ? test : test.skip;

const runReturn = (books, year = 2026) =>
  runBooksCommandOnFile('return', books, ['--year', String(year), '--today', '2027-01-07']);

const listSchemaErrors = async (xml, version) => {
  const schema = readFileSync(
    join(SCHEMA_DIRECTORY, `skattemelding_${version}_ekstern.xsd`),
    'utf8',
  );
  const { errors } = await validateXML({ xml, schema });
  return errors.map(({ message }) => message);
};

const parseReturn = (xml) => new XMLParser({ ignoreAttributes: false }).parse(xml).skattemelding;
const parseProperty = (xml) => parseReturn(xml).boligOgEiendeler.fasteEiendommer.fastEiendom;

const wrapAmount = (kroner) => ({ beloep: { beloepSomHeltall: kroner } });
const wrapCurrencyAmount = (kroner) => ({
  beloep: { beloepINok: wrapAmount(kroner).beloep, beloepIValuta: { beloep: kroner } },
});

describe.each([
  [2025, 'v13'],
  [2026, 'v14'],
])('the return for %i in schema %s', (year, version) => {
  const date = `${year}-01-01`;
  const contracts = [buildContract({ startDate: date, endDate: null })];
  const expenses = buildExpenses(
    {
      maintenance: 8_000_00,
      cleaning: 1_000_00,
      common_costs: 4_000_00,
      property_tax: 5_000_00,
      insurance: 2_000_00,
    },
    { date },
  );
  const depreciationItems = [buildDepreciationItem({ cost: 36_000_00, purchaseDate: date })];

  describe.each([
    {
      name: 'a profit',
      records: { contracts, expenses },
      expected: {
        leietaker: { navn: { tekst: 'Ola Hansen' } },
        bruttoLeieinntektVedRegnskapsbehandletUtleie: wrapCurrencyAmount(120_000),
        kostnaderVedUtleie: {
          vedlikeholdskostnadVedUtleie: wrapCurrencyAmount(8_000),
          annenKostnadVedUtleie: wrapCurrencyAmount(1_000),
          husleieFelleskostnadVedUtleie: wrapCurrencyAmount(4_000),
          kommunalAvgift: wrapCurrencyAmount(5_000),
          forsikringspremie: wrapCurrencyAmount(2_000),
        },
        nettoLeieinntektForAndel: wrapAmount(100_000),
      },
    },
    {
      name: 'a loss',
      records: { expenses },
      expected: { underskuddForAndel: { fradragsberettigetBeloep: wrapAmount(20_000) } },
    },
    {
      name: 'a share',
      records: {
        houses: [buildHouseWithUse('rental', { sharePercent: 33.33 })],
        contracts,
        expenses,
      },
      expected: {
        bruttoLeieinntektVedRegnskapsbehandletUtleie: wrapCurrencyAmount(120_000),
        andelAvNettoLeieinntektEllerUnderskudd: { prosent: 33.33 },
        nettoLeieinntektForAndel: wrapAmount(33_330),
      },
    },
    {
      name: 'a holiday home',
      records: {
        houses: [buildHouseWithUse('own_holiday_home')],
        shortTermRentals: [
          buildStay({ startDate: date, endDate: `${year}-01-22`, totalPrice: 50_000_00 }),
        ],
        expenses,
      },
      expected: {
        benytterEiendommenSelvSomFritidseiendom: { boolsk: true },
        bruttoLeieinntektVedSjablongbehandletUtleie: wrapCurrencyAmount(50_000),
        nettoLeieinntektForAndel: wrapAmount(29_750),
      },
    },
    {
      name: 'straight-line depreciation',
      records: { contracts, depreciationItems },
      expected: {
        avskrivningAvAnleggsmiddel: {
          avskrivningssats: { prosent: 10 },
          utgaaendeVerdi: wrapAmount(32_400),
        },
        samletAvskrivning: wrapAmount(3_600),
        nettoLeieinntektForAndel: wrapAmount(116_400),
      },
    },
    {
      name: 'a declining balance',
      records: { houses: [buildHouse({ decliningFromYear: year })], contracts, depreciationItems },
      expected: {
        avskrivningAvAnleggsmiddel: {
          saldogruppe: { saldogruppe: 'd' },
          anskaffelseskost: wrapCurrencyAmount(36_000),
          avskrivningssats: { prosent: 20 },
          avskrivning: wrapAmount(7_200),
        },
        nettoLeieinntektForAndel: wrapAmount(112_800),
      },
    },
    {
      name: 'a name with markup and a control character',
      records: { contracts: [{ ...contracts[0], tenantName: 'Bø & <Ås>\u0001"AS"' }] },
      expected: { leietaker: { navn: { tekst: 'Bø & <Ås> "AS"' } } },
    },
  ])('$name', ({ records, expected }) => {
    let xml;

    beforeAll(() => {
      const result = runReturn(buildBooks(records), year);
      expect(result).toMatchObject({ status: 0, stderr: '' });
      xml = result.stdout;
    });

    test('has the expected values', () => {
      expect(parseProperty(xml).fastEiendomSomUtleieobjekt).toMatchObject(expected);
    });

    testWithSchemas('is valid by the XSD', async () => {
      expect(await listSchemaErrors(xml, version)).toEqual([]);
    });
  });

  test('the header has the namespace, party and year', () => {
    expect(parseReturn(runReturn(buildBooks({ contracts }), year).stdout)).toMatchObject({
      '@_xmlns': `urn:no:skatteetaten:fastsetting:formueinntekt:skattemelding:ekstern:${version}`,
      partsreferanse: 1,
      inntektsaar: year,
    });
  });
});

testWithSchemas('the XSD rejects an unknown element', async () => {
  const xml = runReturn(buildOneFlatBooks()).stdout.replaceAll(
    'samletAvskrivning',
    'unknownElement',
  );
  expect(await listSchemaErrors(xml, 'v14')).toEqual([expect.stringContaining('unknownElement')]);
});

test.each([
  ['--year must be 2025 or later', 2024, {}],
  ['There is nothing to report', 2025, {}],
  ['There is nothing to report', 2026, { houses: [buildHouseWithUse('own_home_half')] }],
  ['The year has not started', 2028, {}],
  ['The tax ID (profile.taxId) is missing', 2026, { profile: buildProfile({ taxId: undefined }) }],
  [
    'is 20,000 kr, above the legal ceiling of 12,000 kr',
    2026,
    { depreciationItems: [buildDepreciationItem({ cost: 60_000_00, lifetimeYears: 3 })] },
  ],
])('refuses with %p for %i', (message, year, fields) => {
  expectRefusal(runReturn(buildOneFlatBooks(fields), year), message);
});

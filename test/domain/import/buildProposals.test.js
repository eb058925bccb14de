import {
  buildBooks,
  buildContract,
  buildExpense,
  buildHouse,
  buildRentChange,
  HOUSE_ID,
} from '../../support/books.js';
import { CABIN, proposeBankRows, proposeLines } from './importBooks.js';

describe('money out', () => {
  const earlierExpense = buildExpense({
    supplier: 'Sæther AS',
    houseId: CABIN.id,
    category: 'cleaning',
  });
  const books = buildBooks({ houses: [buildHouse(), CABIN], expenses: [earlierExpense] });

  test("takes the house and category of the supplier's latest expense", async () => {
    expect(
      await proposeBankRows(['3.4.26;Varekjøp 03.04 SAETHER GEILO;-499'], books),
    ).toMatchObject([
      {
        type: 'expense',
        amount: 499_00,
        houseId: CABIN.id,
        category: 'cleaning',
        isIncluded: true,
      },
    ]);
  });

  test("prefers a sheet's own house and category", async () => {
    const lines = [
      'Dato;Leverandør;Kategori;Bolig;Beløp',
      '3.4.26;Sæther AS;Påkostning;storgata 1;499',
    ];
    expect(await proposeLines(lines, books)).toMatchObject([
      { houseId: HOUSE_ID, category: 'improvement' },
    ]);
  });

  test("takes the house from the sheet's title", async () => {
    const lines = ['Utgifter Fjellveien 2', 'Dato;Leverandør;Beløp', '3.4.26;Jernia;499'];
    expect(await proposeLines(lines, books)).toMatchObject([{ houseId: CABIN.id }]);
  });

  test.each(['', 'Storgata 12', '1'])(
    'suggests no house for the house cell "%s"',
    async (house) => {
      const lines = ['Dato;Leverandør;Bolig;Beløp', `3.4.26;Jernia;${house};499`];
      expect(await proposeLines(lines, books)).toMatchObject([{ houseId: null }]);
    },
  );

  test.each([
    ['Terminbeløp lån', 'loan'],
    ['Oslo kommune eiendomsskatt', 'property_tax'],
    ['Kommunale avgifter', 'municipal_fees'],
    ['Straum og nettleige', 'electricity'],
    ['Kiwi Strømmen', 'other'],
  ])('categorises %s as %s', async (text, category) => {
    expect(await proposeBankRows([`3.4.26;${text};-499`], books)).toMatchObject([{ category }]);
  });

  test('leaves out a refunded deposit', async () => {
    expect(await proposeBankRows(['3.4.26;Depositum tilbake;-30000'], books)).toMatchObject([
      { isIncluded: false, reason: 'deposit' },
    ]);
  });
});

describe('money in', () => {
  const olaContract = buildContract();
  const liseContract = buildContract({ tenantName: 'Lise Marie Hansen', houseId: CABIN.id });
  const books = buildBooks({
    houses: [buildHouse(), CABIN],
    contracts: [
      olaContract,
      liseContract,
      buildContract({ tenantName: 'Per Dal', status: 'draft' }),
    ],
    tenancyChanges: [buildRentChange(liseContract)],
  });

  test.each([
    ['a full name', '1.4.26;Fra: HANSEN LISE;4000', liseContract],
    ['a first name and the word for rent', '1.4.26;Husleie Ola;4000', olaContract],
    ['a changed rent', '1.8.26;Innbetaling;11000', liseContract],
    ['arrears after the tenancy', '1.6.27;Ola Hansen;2500', olaContract],
  ])('matches %s to the tenancy', async (name, row, { id, houseId }) => {
    expect(await proposeBankRows([row], books)).toMatchObject([
      { type: 'payment', contractId: id, houseId, isIncluded: true },
    ]);
  });

  test.each([
    ['1.4.26;Lønn;35000', 'noTenancy'],
    ['1.4.26;Per Dal;500', 'noTenancy'],
    ['1.4.25;Ola Hansen;10000', 'noTenancy'],
    ['1.4.26;Husleie;10000', 'severalTenancies'],
    ['1.1.26;Depositum Ola Hansen;10000', 'deposit'],
    ['20.12.25;Ola Hansen;30000', 'deposit'],
    ['1.8.26;AIRBNB PAYMENTS;11000', 'airbnbPayout'],
  ])('leaves out %s as %s', async (row, reason) => {
    expect(await proposeBankRows([row], books)).toMatchObject([
      { type: null, isIncluded: false, reason },
    ]);
  });
});

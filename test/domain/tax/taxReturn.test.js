import { applyCeilingSwitches } from '../../../domain/tax/taxReturn.js';
import {
  buildBooks,
  buildContract,
  buildDepreciationItem,
  buildExpense,
  buildHouse,
  buildOtherIncome,
  buildPayment,
  buildProfile,
  buildStay,
  HOUSE_ID,
} from '../../support/books.js';
import {
  buildExpenses,
  buildFourHouseBooks,
  buildHouseWithUse,
  buildOneFlatBooks,
  prepareReturn,
} from '../../support/taxBooks.js';

const listElements = (records) =>
  prepareReturn(buildBooks(records)).payload.fastEiendom[0].fastEiendomSomUtleieobjekt;

describe('rental attachment', () => {
  test.each([
    ['maintenance', 'vedlikeholdskostnadVedUtleie'],
    ['electricity', 'annenKostnadVedUtleie'],
    ['cleaning', 'annenKostnadVedUtleie'],
    ['other', 'annenKostnadVedUtleie'],
    ['common_costs', 'husleieFelleskostnadVedUtleie'],
    ['municipal_fees', 'kommunalAvgift'],
    ['property_tax', 'kommunalAvgift'],
    ['insurance', 'forsikringspremie'],
  ])('%s is reported in %s', (category, field) => {
    const [element] = listElements({ expenses: [buildExpense({ category })] });
    expect(element.kostnaderVedUtleie).toEqual({ [field]: 1_000 });
  });

  test.each(['improvement', 'loan'])('%s is not reported', (category) => {
    const [element] = listElements({
      contracts: [buildContract()],
      expenses: [buildExpense({ category })],
    });
    expect(element.kostnaderVedUtleie).toEqual({});
  });

  test('rent written off is reported under other costs', () => {
    const contract = buildContract();
    const [element] = listElements({
      contracts: [contract],
      payments: [buildPayment(contract, { kind: 'write_off' })],
    });
    expect(element.kostnaderVedUtleie).toEqual({ annenKostnadVedUtleie: 10_000 });
  });

  test('each line is rounded before the subtraction, and the share after it', () => {
    const [element] = listElements({
      houses: [buildHouseWithUse('rental', { sharePercent: 50 })],
      otherIncomes: [buildOtherIncome({ amount: 1_000_50 })],
      expenses: buildExpenses({ maintenance: 100_49, insurance: 100_49 }),
    });
    expect(element).toMatchObject({
      bruttoLeieinntektVedRegnskapsbehandletUtleie: 1_001,
      kostnaderVedUtleie: { vedlikeholdskostnadVedUtleie: 100, forsikringspremie: 100 },
      nettoLeieinntektForAndel: 401,
    });
  });

  test('a house has one element for each tax method', () => {
    const elements = listElements({
      houses: [buildHouseWithUse('own_home_most')],
      contracts: [buildContract()],
      shortTermRentals: [buildStay({ totalPrice: 25_000_00 })],
    });
    expect(elements).toMatchObject([
      { utleietype: 'regnskapsbehandletUtleie', nettoLeieinntektForAndel: 120_000 },
      { utleietype: 'sjablongbehandletUtleie', nettoLeieinntektForAndel: 8_500 },
    ]);
  });

  test('the pool is the depreciation element, and a small item is among other costs', () => {
    const [element] = listElements({
      houses: [buildHouse({ decliningFromYear: 2025 })],
      depreciationItems: [
        buildDepreciationItem({ cost: 50_000_00, purchaseDate: '2025-05-01' }),
        buildDepreciationItem({ cost: 36_000_00 }),
        buildDepreciationItem({ cost: 8_000_00 }),
      ],
    });
    expect(element).toMatchObject({
      kostnaderVedUtleie: { annenKostnadVedUtleie: 8_000 },
      avskrivningAvAnleggsmiddel: {
        inngaaendeVerdi: 40_000,
        anskaffelseskost: 36_000,
        avskrivningssats: 20,
        avskrivning: 15_200,
        utgaaendeVerdi: 60_800,
      },
      underskuddForAndel: 23_200,
    });
  });

  test('a pool with øre in both terms is reported with the basis that gives its charge', () => {
    const [element] = listElements({
      houses: [buildHouse({ decliningFromYear: 2025 })],
      depreciationItems: [
        buildDepreciationItem({ cost: 50_002_00, purchaseDate: '2025-05-01' }),
        buildDepreciationItem({ cost: 30_000_60 }),
      ],
    });
    expect(element.avskrivningAvAnleggsmiddel).toMatchObject({
      inngaaendeVerdi: 40_002,
      anskaffelseskost: 30_000,
      avskrivning: 14_000,
      utgaaendeVerdi: 56_002,
    });
  });

  test('straight line is reported with the rate that reproduces its charge', () => {
    const [element] = listElements({
      depreciationItems: [buildDepreciationItem({ purchaseDate: '2025-01-15' })],
    });
    expect(element.avskrivningAvAnleggsmiddel).toMatchObject({
      inngaaendeVerdi: 27_000,
      avskrivningssats: 11.11,
      avskrivning: 3_000,
    });
  });
});

test('the income section has the result of each taxed house and the total', () => {
  const { payload } = prepareReturn(buildFourHouseBooks(), { formType: 'tax_return_income' });
  expect(payload).toMatchObject({
    fastEiendom: [
      { eiendommensNavn: 'Cabin', nettoLeieinntektForAndel: 29_750 },
      { eiendommensNavn: 'Flat', nettoLeieinntektForAndel: 97_324 },
      { eiendommensNavn: 'Shared flat', nettoLeieinntektForAndel: 43_690 },
    ],
    total: { nettoLeieinntektForAndel: 170_764 },
  });
});

describe('blockers', () => {
  test('complete books have none', () => {
    expect(prepareReturn(buildOneFlatBooks()).blockers).toEqual([]);
  });

  test.each([undefined, '10915596785'])('the tax ID %p blocks', (taxId) => {
    expect(prepareReturn(buildOneFlatBooks({ profile: buildProfile({ taxId }) })).blockers).toEqual(
      ['taxIdMissing'],
    );
  });

  test('a year without records blocks', () => {
    expect(prepareReturn(buildOneFlatBooks(), { year: 2025 }).blockers).toEqual([
      'nothingToReport',
    ]);
  });

  test('a future year blocks', () => {
    expect(prepareReturn(buildOneFlatBooks(), { today: '2025-12-31' }).blockers).toEqual([
      'yearNotStarted',
    ]);
  });

  test('a partly restored house blocks', () => {
    const books = { ...buildOneFlatBooks(), houses: [buildHouse({ isRestoring: true })] };

    expect(prepareReturn(books).blockers).toEqual(['restoreIncomplete']);
  });

  test('negative income blocks', () => {
    expect(
      prepareReturn(buildBooks({ otherIncomes: [buildOtherIncome({ amount: -500_00 })] })).blockers,
    ).toEqual(['incomeNegative']);
  });

  test.each([
    ['2026-12-31', true],
    ['2027-01-01', false],
  ])('on %s, isYearUnfinished is %p and nothing blocks', (today, isYearUnfinished) => {
    expect(prepareReturn(buildOneFlatBooks(), { today })).toMatchObject({
      isYearUnfinished,
      blockers: [],
    });
  });
});

test.each([
  ['own_home_half', 100, 'ownHomeHalf', null],
  ['own_home_most', 100, 'withinOwnHomeLimit', 20_000_00],
  ['own_holiday_home', 100, 'withinAllowance', 15_000_00],
  ['rental', 0, 'noShare', null],
])('%s with a share of %i is left out as %s', (use, sharePercent, reason, limit) => {
  const books = buildBooks({
    houses: [buildHouseWithUse(use, { sharePercent })],
    contracts: [buildContract({ monthlyRent: 1_000_00 })],
  });
  expect(prepareReturn(books)).toMatchObject({
    payload: { fastEiendom: [] },
    omissions: [{ houseId: HOUSE_ID, reason, income: 12_000_00, limit }],
  });
});

describe('depreciation above the legal ceiling', () => {
  const books = buildOneFlatBooks({
    depreciationItems: [buildDepreciationItem({ cost: 60_000_00, lifetimeYears: 3 })],
  });

  test('the switch is offered with both figures', () => {
    expect(prepareReturn(books).ceilingSwitches).toEqual([
      { houseId: HOUSE_ID, straightLine: 20_000_00, ceiling: 12_000_00 },
    ]);
  });

  test('the switch reports the ceiling', () => {
    const [element] = listElements(
      applyCeilingSwitches(books, { year: 2026, houseIds: [HOUSE_ID] }),
    );
    expect(element.samletAvskrivning).toBe(12_000);
  });
});

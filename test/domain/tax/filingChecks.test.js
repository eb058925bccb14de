import {
  buildAttachment,
  buildBooks,
  buildContract,
  buildDepreciationItem,
  buildEndChange,
  buildExpense,
  buildHouse,
  buildSettlement,
  buildStay,
  HOUSE_ID,
} from '../../support/books.js';
import {
  buildExpenses,
  buildHouseWithUse,
  buildOneFlatBooks,
  prepareReturn,
} from '../../support/taxBooks.js';

const listChecks = (records) => prepareReturn(buildBooks(records)).checks;
const listCheckCodes = (records) => listChecks(records).map(({ code }) => code);
const listNoteCodes = (records) =>
  prepareReturn(buildOneFlatBooks(records)).notes.map(({ code }) => code);

describe('checks before filing', () => {
  test('only expenses without a receipt are listed', () => {
    const expenses = buildExpenses({ maintenance: 100_00, cleaning: 200_00 });
    expect(listChecks({ expenses, attachments: [buildAttachment(expenses[0])] })).toEqual([
      {
        code: 'expensesWithoutReceipt',
        houseId: HOUSE_ID,
        recordIds: [expenses[1].id],
        amount: 200_00,
      },
    ]);
  });

  test.each([
    [{ damage: 2_500_00 }, {}, 2_500_00],
    [{ damage: 2_500_00, arrears: 29_000_00 }, {}, 1_000_00],
    [{ damage: 0 }, {}, undefined],
    [{ damage: 2_500_00 }, { category: 'insurance' }, undefined],
    [{ damage: 2_500_00 }, { date: '2026-12-11' }, undefined],
  ])(
    'a settlement of %j and an expense of %j query repairs of %s',
    (deductions, expense, expected) => {
      const contract = buildContract();
      const checks = listChecks({
        contracts: [contract],
        tenancyChanges: [buildSettlement(contract, deductions)],
        expenses: [buildExpense(expense)],
      });
      expect(checks.find(({ code }) => code === 'repairsPaidByDeposit')?.amount).toBe(expected);
    },
  );

  test('an expense that is not deducted needs no receipt', () => {
    expect(
      listChecks({ houses: [buildHouseWithUse('own_home_half')], expenses: [buildExpense()] }),
    ).toEqual([]);
  });

  test.each([
    [{ maintenance: 100_000_00, other: 50_000_00 }, []],
    [{ maintenance: 100_000_00, other: 50_001_00 }, ['costsNeedDocumentation']],
    [{ common_costs: 60_000_00 }, []],
    [{ common_costs: 60_001_00 }, ['commonCostsHigh']],
    [{ insurance: 30_000_00 }, []],
    [{ insurance: 30_001_00 }, ['insuranceHigh']],
  ])('costs of %j give %j', (amountByCategory, expected) => {
    const expenses = buildExpenses(amountByCategory);
    const attachments = expenses.map((expense) => buildAttachment(expense));
    expect(listCheckCodes({ expenses, attachments })).toEqual(expected);
  });

  test.each([
    ['2026-05-31', ['overlappingLeases']],
    ['2026-06-01', []],
  ])('a lease from %s after a move-out on 31 May gives %j', (startDate, expected) => {
    const contracts = [buildContract(), buildContract({ startDate })];
    const tenancyChanges = [buildEndChange(contracts[0], { date: '2026-05-31' })];
    expect(listCheckCodes({ contracts, tenancyChanges })).toEqual(expected);
  });

  test.each([
    [{ status: 'draft' }, ['unsignedContracts']],
    [{ status: 'partially_signed' }, ['unsignedContracts']],
    [{ status: 'cancelled' }, []],
    [{ status: 'draft', startDate: '2027-01-01', endDate: null }, []],
  ])('a contract with %j gives %j', (fields, expected) => {
    expect(listCheckCodes({ contracts: [buildContract(fields)] })).toEqual(expected);
  });

  test.each([
    [4, ['depreciationRateHigh']],
    [5, []],
  ])('two small items of 20,000 kr over %i years give %j', (lifetimeYears, expected) => {
    const depreciationItems = ['Bed', 'Sofa'].map((name) =>
      buildDepreciationItem({ name, cost: 20_000_00, lifetimeYears }),
    );
    expect(listCheckCodes({ depreciationItems })).toEqual(expected);
  });
});

describe('notes on rules that are not computed', () => {
  test('a wholly let flat has none', () => {
    expect(listNoteCodes()).toEqual([]);
  });

  test.each([
    [2022, ['maintenanceAfterTaxFreeYears']],
    [2021, []],
  ])('maintenance of a former home, let since %i, gives %j', (fromYear, expected) => {
    const taxSettings = [
      { fromYear: 2010, use: 'own_home_half', sharePercent: 100 },
      { fromYear, use: 'rental', sharePercent: 100 },
    ];
    expect(listNoteCodes({ houses: [buildHouse({ taxSettings })] })).toEqual(expected);
  });

  test('an own home with taxed long and short lettings has two', () => {
    expect(
      listNoteCodes({
        houses: [buildHouseWithUse('own_home_most')],
        expenses: [],
        shortTermRentals: [buildStay()],
      }),
    ).toEqual(['sharedCosts', 'shortAndLongLetting']);
  });

  test('short letting of a rental flat may be a business', () => {
    expect(listNoteCodes({ shortTermRentals: [buildStay()] })).toEqual(['lettingAsBusiness']);
  });

  test.each([
    [4, []],
    [5, ['lettingAsBusiness']],
  ])('%i tenants give %j', (length, expected) => {
    const contracts = Array.from({ length }, (_, index) =>
      buildContract({ tenantName: `Tenant ${index}` }),
    );
    expect(listNoteCodes({ contracts })).toEqual(expected);
  });
});

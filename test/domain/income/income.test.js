/** @jest-environment ./test/support/timeZoneEnvironment.cjs */
import { getContractDisplayStatus } from '../../../domain/contracts/displayStatus.js';
import { computeStayIncome } from '../../../domain/income/stayIncome.js';
import { listYearLines } from '../../../domain/report/yearLines.js';
import { computeYearReport } from '../../../domain/report/yearReport.js';
import {
  buildBooks,
  buildContract,
  buildEndChange,
  buildOtherIncome,
  buildStay,
} from '../../support/books.js';
import { describeInTimeZones } from '../../support/timeZones.js';

const computeIncome = (records, year = 2026) =>
  computeYearReport(buildBooks(records), { year }).income;

const listAmounts = (records, year = 2026) =>
  listYearLines(buildBooks(records), { year }).map(({ amount }) => amount);

describeInTimeZones('contract income', () => {
  test('a year at 10,000 kr a month is 120,000 kr, without the deposit', () => {
    expect(computeIncome({ contracts: [buildContract({ deposit: 30_000_00 })] })).toBe(120_000_00);
  });

  test('a signed contract that has expired keeps its income', () => {
    const contract = buildContract({ startDate: '2020-01-01', endDate: '2020-12-31' });
    expect(getContractDisplayStatus(contract, [], '2027-01-07')).toBe('expired');
    expect(computeIncome({ contracts: [contract] }, 2020)).toBe(120_000_00);
  });

  test.each(['draft', 'sent', 'partially_signed', 'cancelled', 'rejected'])(
    'a %s contract has no income',
    (status) => {
      expect(computeIncome({ contracts: [buildContract({ status })] })).toBe(0);
    },
  );

  test.each([
    [2025, 0],
    [2026, 72_774_19],
    [2027, 192_000_00],
    [2029, 119_225_81],
    [2030, 0],
  ])('a three-year lease from 15 August 2026 earns in %i: %i øre', (year, expected) => {
    const contract = buildContract({
      startDate: '2026-08-15',
      endDate: '2029-08-14',
      monthlyRent: 16_000_00,
    });
    expect(computeIncome({ contracts: [contract] }, year)).toBe(expected);
  });

  test.each([
    [2026, 5_000_00],
    [2028, 4_827_59],
  ])('14 days of February %i earn %i øre', (year, expected) => {
    const contract = buildContract({ startDate: `${year}-02-01`, endDate: `${year}-02-14` });
    expect(computeIncome({ contracts: [contract] }, year)).toBe(expected);
  });

  test('half an øre rounds up', () => {
    const contract = buildContract({
      startDate: '2026-04-01',
      endDate: '2026-04-15',
      monthlyRent: 1_000_01,
    });
    expect(computeIncome({ contracts: [contract] })).toBe(500_01);
  });

  test('other income counts in the year of its date', () => {
    const dates = ['2025-12-31', '2026-01-01', '2026-12-31', '2027-01-01'];
    const otherIncomes = dates.map((date) => buildOtherIncome({ date, amount: 500_00 }));
    expect(computeIncome({ otherIncomes })).toBe(1_000_00);
  });
});

describeInTimeZones('stay income', () => {
  test('monthly rent is prorated in each month, the end date included', () => {
    const stay = buildStay({
      startDate: '2026-01-15',
      endDate: '2026-02-14',
      monthlyRent: 10_000_00,
    });
    expect(listAmounts({ shortTermRentals: [stay] })).toEqual([5_483_87, 5_000_00]);
    expect(computeStayIncome(stay)).toBe(10_483_87);
  });

  test('a price is spread over the nights', () => {
    const stay = buildStay({
      startDate: '2026-03-28',
      endDate: '2026-04-06',
      totalPrice: 24_000_00,
    });
    expect(listAmounts({ shortTermRentals: [stay] })).toEqual([10_666_67, 13_333_33]);
  });

  test.each([
    ['2027-01-01', 0],
    ['2027-01-02', 1_000_00],
  ])(
    'a stay from 30 December with checkout on %s earns %i øre in the new year',
    (endDate, expected) => {
      const stay = buildStay({ startDate: '2026-12-30', endDate, totalPrice: 3_000_00 });
      expect(computeIncome({ shortTermRentals: [stay] }, 2027)).toBe(expected);
    },
  );
});

describe('displayed status of a contract that ends on 2026-12-31', () => {
  test.each([
    ['signed', '2026-12-31', 'signed'],
    ['signed', '2027-01-01', 'expired'],
    ['draft', '2027-01-01', 'expired'],
    ['cancelled', '2027-01-01', 'cancelled'],
    ['rejected', '2027-01-01', 'rejected'],
  ])('%s on %s is %s', (status, today, expected) => {
    expect(getContractDisplayStatus(buildContract({ status }), [], today)).toBe(expected);
  });

  test('an extension postpones the expiry', () => {
    const contract = buildContract();
    const extension = buildEndChange(contract, { date: '2027-06-30' });
    expect(getContractDisplayStatus(contract, [extension], '2027-01-01')).toBe('signed');
  });
});

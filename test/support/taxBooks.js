import { prepareTaxReturn } from '../../domain/tax/taxReturn.js';
import {
  buildBooks,
  buildContract,
  buildDepreciationItem,
  buildEndChange,
  buildExpense,
  buildHouse,
  buildRentChange,
  buildStay,
  createId,
} from './books.js';

export const buildHouseWithUse = (use, { sharePercent = 100, ...fields } = {}) =>
  buildHouse({ taxSettings: [{ fromYear: 2018, use, sharePercent }], ...fields });

export const buildExpenses = (amountByCategory, fields) =>
  Object.entries(amountByCategory).map(([category, amount]) =>
    buildExpense({ category, amount, ...fields }),
  );

/** 2026 has 120,000 kr of rent, 20,000 kr of maintenance and 3,000 kr of depreciation. */
export const buildOneFlatBooks = (fields) =>
  buildBooks({
    contracts: [buildContract()],
    expenses: [buildExpense({ amount: 20_000_00 })],
    depreciationItems: [buildDepreciationItem()],
    ...fields,
  });

/** Two flats, one of them half-owned, a basement and a cabin. The tax for 2026 is 37,568 kr. */
export const buildFourHouseBooks = () => {
  const flat = buildHouse({ name: 'Flat', decliningFromYear: 2026 });
  const sharedFlat = buildHouseWithUse('rental', {
    id: createId(),
    name: 'Shared flat',
    sharePercent: 50,
  });
  const basement = buildHouseWithUse('own_home_half', { id: createId(), name: 'Basement' });
  const cabin = buildHouseWithUse('own_holiday_home', {
    id: createId(),
    name: 'Cabin',
    unitType: 'cabin',
  });

  const buildLease = (house, startDate, endDate, monthlyRent) =>
    buildContract({ houseId: house.id, startDate, endDate, monthlyRent });
  const buildCabinStay = (startDate, endDate, totalPrice) =>
    buildStay({ houseId: cabin.id, startDate, endDate, totalPrice });
  const expiringLease = buildLease(flat, '2023-08-01', '2026-07-31', 14_000_00);
  const terminatedLease = buildLease(sharedFlat, '2025-03-01', '2028-02-29', 12_000_00);

  return buildBooks({
    houses: [flat, sharedFlat, basement, cabin],
    contracts: [
      expiringLease,
      buildLease(flat, '2026-08-15', '2029-08-14', 16_000_00),
      terminatedLease,
      buildLease(sharedFlat, '2026-07-01', null, 13_000_00),
      buildLease(basement, '2026-01-01', '2026-12-31', 8_500_00),
    ],
    tenancyChanges: [
      buildRentChange(expiringLease, { date: '2025-08-01', monthlyRent: 14_850_00 }),
      buildRentChange(terminatedLease, { date: '2026-03-01', monthlyRent: 12_360_00 }),
      buildEndChange(terminatedLease, { date: '2026-05-31' }),
    ],
    shortTermRentals: [
      buildCabinStay('2026-02-20', '2026-02-27', 14_000_00),
      buildCabinStay('2026-03-28', '2026-04-06', 24_000_00),
      buildCabinStay('2026-07-10', '2026-07-17', 12_000_00),
    ],
    expenses: [
      ...buildExpenses({
        common_costs: 42_000_00,
        loan: 20_400_00,
        insurance: 2_400_00,
        property_tax: 1_800_00,
        maintenance: 18_000_00,
        improvement: 40_000_00,
      }),
      ...buildExpenses(
        {
          common_costs: 33_600_00,
          municipal_fees: 9_600_00,
          insurance: 2_000_00,
          maintenance: 6_500_00,
        },
        { houseId: sharedFlat.id },
      ),
      ...buildExpenses({ other: 9_000_00 }, { houseId: basement.id }),
      ...buildExpenses({ other: 21_500_00 }, { houseId: cabin.id }),
    ],
    depreciationItems: [
      buildDepreciationItem({ cost: 36_000_00, purchaseDate: '2026-08-10' }),
      buildDepreciationItem({
        name: 'Washer',
        cost: 8_000_00,
        purchaseDate: '2026-10-05',
        lifetimeYears: 8,
      }),
    ],
  });
};

/** Prepares the rental attachment for 2026 in January 2027, unless `options` say otherwise. */
export const prepareReturn = (books, options) =>
  prepareTaxReturn(books, {
    year: 2026,
    formType: 'rental_attachment',
    today: '2027-01-07',
    ...options,
  });

/** An accepted rental attachment for 2026, with the figures that `books` give. */
export const buildSubmission = (books, fields) => ({
  id: createId(),
  year: 2026,
  formType: 'rental_attachment',
  payload: prepareReturn(books).payload,
  status: 'accepted',
  sentAt: '2027-01-05T10:00:00.000Z',
  ...fields,
});

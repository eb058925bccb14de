// fast-check generators of valid records.
import fc from 'fast-check';

import { addDays } from '../../domain/days.js';
import { MAX_AMOUNT } from '../../domain/money.js';
import { EXPENSE_CATEGORIES } from '../../domain/schemas/expense.js';
import { HOUSE_USES } from '../../domain/schemas/house.js';
import { PAYMENT_KINDS } from '../../domain/schemas/tenancy.js';
import {
  buildBooks,
  buildContract,
  buildDepreciationItem,
  buildExpense,
  buildOtherIncome,
  buildPayment,
  buildRentChange,
  buildStay,
  HOUSE_ID,
} from './books.js';
import { buildHouseWithUse } from './taxBooks.js';

const HOUSE_IDS = [HOUSE_ID, '00000000-0000-4000-8000-000000000002'];

export const amountArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 60_000_00 }),
  fc.integer({ min: 1, max: MAX_AMOUNT }),
);
export const yearArbitrary = fc.integer({ min: 2023, max: 2027 });

const dayArbitrary = fc.nat(4 * 365).map((dayCount) => addDays('2023-01-01', dayCount));

const createRecordArbitrary = (fields) =>
  fc.record({ houseId: fc.constantFrom(...HOUSE_IDS), ...fields });

const createLettingArbitrary = (priceField) =>
  createRecordArbitrary({
    startDate: dayArbitrary,
    dayCount: fc.oneof(fc.integer({ min: 1, max: 40 }), fc.integer({ min: 1, max: 1200 })),
    [priceField]: amountArbitrary,
  }).map(({ dayCount, ...fields }) => ({
    ...fields,
    endDate: addDays(fields.startDate, dayCount),
  }));

const createListArbitrary = (arbitrary) => fc.array(arbitrary, { maxLength: 6 });

export const pricedStayArbitrary = createLettingArbitrary('totalPrice').map(buildStay);

export const itemArbitrary = createRecordArbitrary({
  cost: amountArbitrary,
  purchaseDate: dayArbitrary,
  lifetimeYears: fc.integer({ min: 1, max: 30 }),
}).map(buildDepreciationItem);

const DATED_AMOUNT_FIELDS = { date: dayArbitrary, amount: amountArbitrary };

const createHouseArbitrary = (id) =>
  fc
    .record({
      use: fc.constantFrom(...HOUSE_USES),
      sharePercent: fc.constantFrom(100, 50, 33.33),
      decliningFromYear: fc.option(yearArbitrary, { nil: undefined, freq: 2 }),
    })
    .map(({ use, ...fields }) => buildHouseWithUse(use, { id, ...fields }));

const tenancyArbitrary = fc.record({
  contract: createLettingArbitrary('monthlyRent').map(buildContract),
  rentChange: fc.record({ date: dayArbitrary, monthlyRent: amountArbitrary }),
  payment: fc.record({ ...DATED_AMOUNT_FIELDS, kind: fc.constantFrom(...PAYMENT_KINDS) }),
});

export const booksArbitrary = fc
  .record({
    houses: fc.tuple(...HOUSE_IDS.map(createHouseArbitrary)),
    tenancies: createListArbitrary(tenancyArbitrary),
    shortTermRentals: createListArbitrary(
      fc.oneof(pricedStayArbitrary, createLettingArbitrary('monthlyRent').map(buildStay)),
    ),
    expenses: fc.array(
      createRecordArbitrary({
        ...DATED_AMOUNT_FIELDS,
        category: fc.constantFrom(...EXPENSE_CATEGORIES),
      }).map(buildExpense),
    ),
    otherIncomes: createListArbitrary(
      createRecordArbitrary(DATED_AMOUNT_FIELDS).map(buildOtherIncome),
    ),
    depreciationItems: createListArbitrary(itemArbitrary),
  })
  .map(({ tenancies, ...records }) =>
    buildBooks({
      ...records,
      contracts: tenancies.map(({ contract }) => contract),
      tenancyChanges: tenancies.map(({ contract, rentChange }) =>
        buildRentChange(contract, rentChange),
      ),
      payments: tenancies.map(({ contract, payment }) => buildPayment(contract, payment)),
    }),
  );

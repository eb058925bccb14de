import { findExceededCeiling, usesDecliningBalance } from '../depreciation/houseDepreciation.js';
import { sumAmounts } from '../money.js';
import { computeHouseTax, computeTaxDue } from '../tax/houseTax.js';
import { getRates } from '../tax/rates.js';
import { getTaxSetting } from '../tax/taxSettings.js';
import { createBreakdown, listCategoryTotals, sumLines } from './lineTotals.js';
import { groupYearLinesByHouse } from './yearLines.js';

/** Returns the totals of one house's `lines` and the facts that explain its tax. */
export const computeHouseReport = (books, { house, lines }, year, breakdown) => {
  const totals = sumLines(lines, breakdown);
  const taxSetting = getTaxSetting(house, year);
  const tax = computeHouseTax(totals, taxSetting, getRates(year));
  // Object.assign is several times faster than three spreads until the code is optimised.
  return Object.assign({ houseId: house.id }, totals, taxSetting, tax, {
    depreciationMethod: usesDecliningBalance(house, year) ? 'decliningBalance' : 'straightLine',
    // The ceiling matters only where depreciation is deducted.
    exceededCeiling: tax.ordinary ? findExceededCeiling(books, house, year) : null,
  });
};

/**
 * Returns the figures of `year` in øre. `houseId` limits them to one house, and `throughDay` to
 * the lines dated up to and including that day.
 */
export const computeYearReport = (books, { year, houseId, throughDay }) => {
  const groups = groupYearLinesByHouse(books, { year, houseId, throughDay });
  const breakdown = createBreakdown();
  const houses = groups.map((group) => computeHouseReport(books, group, year, breakdown));
  const sumHouses = (key) => sumAmounts(houses, (house) => house[key]);
  const categories = listCategoryTotals(breakdown);
  const taxable = sumHouses('taxable');
  const { taxRate } = books.profile;

  return {
    income: sumHouses('income'),
    expenses: sumHouses('expenses'),
    depreciation: sumHouses('depreciation'),
    net: sumHouses('net'),
    taxable,
    taxRate,
    taxDue: computeTaxDue(taxable, taxRate),
    areRatesConfirmed: getRates(year).isConfirmed,
    months: breakdown.months,
    expensesByCategory: categories.deductible,
    nonDeductibleByCategory: categories.nonDeductible,
    houses,
  };
};

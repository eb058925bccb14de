import { convertKronerToOre } from '../money.js';

export const STANDARD_METHOD_PERCENT = 85;
export const DECLINING_BALANCE_PERCENT = 20;

// Raise this after checking the next year's rates against Skatteetaten's list.
const LAST_CONFIRMED_YEAR = 2026;

// In kroner, newest first. A row applies until the next one starts.
const RATES_BY_YEAR = [
  { fromYear: 2025, allowance: 15_000, ownHomeLimit: 20_000, furnitureLimit: 30_000 },
  { fromYear: 2024, allowance: 10_000, ownHomeLimit: 20_000, furnitureLimit: 30_000 },
  { fromYear: -Infinity, allowance: 10_000, ownHomeLimit: 20_000, furnitureLimit: 15_000 },
];

/** Returns the limits of `year` in øre. A year that is not confirmed uses the newest row. */
export const getRates = (year) => {
  const rates = RATES_BY_YEAR.find(({ fromYear }) => fromYear <= year);
  return {
    allowance: convertKronerToOre(rates.allowance),
    ownHomeLimit: convertKronerToOre(rates.ownHomeLimit),
    furnitureLimit: convertKronerToOre(rates.furnitureLimit),
    isConfirmed: year <= LAST_CONFIRMED_YEAR,
  };
};

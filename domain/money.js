import BigNumber from 'bignumber.js';

// Every amount is an integer number of øre.
export const ORE_PER_KRONE = 100;
export const MAX_AMOUNT = 100_000_000 * ORE_PER_KRONE;

const IntegerDecimal = BigNumber.clone({
  DECIMAL_PLACES: 0,
  ROUNDING_MODE: BigNumber.ROUND_HALF_UP,
});

export const assertAmount = (amount) => {
  if (!Number.isSafeInteger(amount)) {
    throw new TypeError(`amount must be an integer number of øre, received ${amount}`);
  }
  return amount;
};

export const convertKronerToOre = (kroner) => assertAmount(kroner * ORE_PER_KRONE);

/** Returns amount × numerator ÷ denominator, rounded once, half away from zero. */
export const scaleAmount = (amount, numerator, denominator = 1) => {
  const result = new IntegerDecimal(assertAmount(amount)).times(numerator).dividedBy(denominator);
  // BigNumber keeps the sign of a negative value that rounds to zero.
  return result.isZero() ? 0 : assertAmount(result.toNumber());
};

/**
 * Divides a non-negative amount by a positive integer, rounding half up. The result is exact for
 * amounts below 2^52, so the per-month calculations avoid the cost of scaleAmount.
 */
export const divideAmount = (amount, divisor) => Math.round(assertAmount(amount) / divisor);

/** Converts øre to a whole number of kroner; 50 øre rounds away from zero. */
export const convertOreToWholeKroner = (amount) => scaleAmount(amount, 1, ORE_PER_KRONE);

export const sumAmounts = (items, getAmount = (item) => item.amount) =>
  assertAmount(items.reduce((total, item) => total + getAmount(item), 0));

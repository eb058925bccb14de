import BigNumber from 'bignumber.js';

import { ORE_PER_KRONE } from './money.js';

const CURRENCY_PREFIX = /^([-+]?) ?(?:kroner|kr\.?|nok) ?/i;
const CURRENCY_SUFFIX = / ?(?:kroner|kr\.?|nok)$/i;
const ZERO_ORE_SUFFIX = /[,.]-{1,2}$/;

// Each pattern captures the kroner, with their group separators, and the øre.
const AMOUNT_PATTERNS = [
  /^(\d+)(?:[,.](\d{1,2}))?$/,
  /^(\d{1,3}(?: \d{3})+)(?:[,.](\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{1,2}))?$/,
];

// "3,000" is three kroner in Norwegian and three thousand in English.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

export const normalizeAmountText = (text) =>
  text
    .replace(/[\u2212\u2013]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(CURRENCY_PREFIX, '$1')
    .replace(CURRENCY_SUFFIX, '')
    .replace(ZERO_ORE_SUFFIX, '');

/** Parses typed kroner. Returns `{ amount }` in signed øre, or `{ errorCode }`. */
export const parseAmount = (text) => {
  const signedText = normalizeAmountText(text);
  const unsignedText = signedText.replace(/^[-+] ?/, '');
  if (AMBIGUOUS_PATTERN.test(unsignedText)) return { errorCode: 'amountAmbiguous' };

  const pattern = AMOUNT_PATTERNS.find((candidate) => candidate.test(unsignedText));
  if (!pattern) return { errorCode: 'amountInvalid' };

  const [, kroner, ore = '0'] = unsignedText.match(pattern);
  const amount = new BigNumber(`${kroner.replace(/\D/g, '')}.${ore}`)
    .times(ORE_PER_KRONE)
    .toNumber();
  if (!Number.isSafeInteger(amount)) return { errorCode: 'amountTooLarge' };

  const isNegative = signedText.startsWith('-') && amount !== 0;
  return { amount: isNegative ? -amount : amount };
};

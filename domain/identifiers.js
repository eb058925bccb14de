import { idnr as validateNationalId } from '@navikt/fnrvalidator';

const ELEVEN_DIGITS = /^\d{11}$/;
// The last weight belongs to the check digit, so a valid number sums to a multiple of 11.
const ACCOUNT_NUMBER_WEIGHTS = [5, 4, 3, 2, 7, 6, 5, 4, 3, 2, 1];

export const removeSeparators = (text) => text.replace(/[\s.]/g, '');

export const isValidTaxId = (digits) =>
  ELEVEN_DIGITS.test(digits) && validateNationalId(digits).status === 'valid';

export const isValidAccountNumber = (digits) => {
  if (!ELEVEN_DIGITS.test(digits)) return false;
  const weightedSum = ACCOUNT_NUMBER_WEIGHTS.reduce(
    (total, weight, index) => total + weight * Number(digits[index]),
    0,
  );
  return weightedSum > 0 && weightedSum % 11 === 0;
};

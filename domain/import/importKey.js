// An importKey describes the source row, so it still matches after the record has been edited.
// Stored records depend on these formats, so they must never change.
import { splitWords } from './words.js';

const MAX_KEY_LENGTH = 64;
const STAY_PREFIX = 'stay';

const joinKey = (...parts) => parts.join('|').slice(0, MAX_KEY_LENGTH);

/** `signedAmount` is negative for money out. Equal rows have equal keys. */
export const createTransactionKey = ({ date, text }, signedAmount) =>
  joinKey(date, signedAmount, splitWords(text).join(''));

export const createStayKey = ({ startDate, totalPrice, confirmationCode, guestName }) =>
  joinKey(STAY_PREFIX, startDate, totalPrice, splitWords(confirmationCode || guestName).join(''));

export const isStayKey = (importKey = '') => importKey.startsWith(STAY_PREFIX);

/** Returns the amount and the text of a transaction key. */
export const removeDateFromKey = (importKey = '') => importKey.slice(importKey.indexOf('|') + 1);

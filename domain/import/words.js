const NON_WORD_CHARACTERS = /[^a-z\d\u0100-\u1fff]+/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const DIGIT = /\d/;
const MIN_NAME_WORD_LENGTH = 2;

// Company forms and the words that banks add to a transaction identify no one.
const STOP_WORDS = new Set(
  `as asa ans da sa ab og pa av til fra for and the to from no com www nok kr visa vare varekjop
  vipps betaling betalt nettgiro giro avtalegiro efaktura faktura overforing`.split(/\s+/),
);

/**
 * Returns lowercase words in which SAETHER equals Sæther, because card terminals drop æ, ø and å.
 * Stored import keys depend on this result.
 */
export const splitWords = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(/æ/g, 'ae')
    .replace(/ø|oe/g, 'o')
    .replace(/aa/g, 'a')
    .split(NON_WORD_CHARACTERS)
    .filter((word) => word !== '');

/** Returns the words of `text` that can identify a person or a company. */
export const listNameWords = (text) =>
  splitWords(text).filter(
    (word) => word.length >= MIN_NAME_WORD_LENGTH && !DIGIT.test(word) && !STOP_WORDS.has(word),
  );

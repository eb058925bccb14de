import { listKnownSuppliers } from '../expenses/suppliers.js';
import { memoize } from './memoize.js';
import { listNameWords } from './words.js';

const MAX_PHRASE_WORD_COUNT = 4;

/** Returns the runs of consecutive `words`, the longest first. */
const listPhrases = (words) => {
  const phrases = [words.join(' ')];
  for (let length = Math.min(words.length - 1, MAX_PHRASE_WORD_COUNT); length > 0; length -= 1) {
    for (let start = 0; start + length <= words.length; start += 1) {
      phrases.push(words.slice(start, start + length).join(' '));
    }
  }
  return phrases;
};

/**
 * Returns a function from a row's text to `{ supplier, houseId, category }` of the known supplier
 * in it, if any: "Varekjøp 03.04 JERNVARE OSLO" finds "Jernvare AS".
 */
export const createSupplierFinder = (expenses) => {
  const suppliersByPhrase = new Map();
  for (const knownSupplier of listKnownSuppliers(expenses)) {
    const phrase = listNameWords(knownSupplier.supplier).join(' ');
    if (phrase !== '' && !suppliersByPhrase.has(phrase))
      suppliersByPhrase.set(phrase, knownSupplier);
  }
  return memoize((text) => {
    const phrase = listPhrases(listNameWords(text)).find((item) => suppliersByPhrase.has(item));
    return suppliersByPhrase.get(phrase);
  });
};

import { memoize } from './memoize.js';
import { splitWords } from './words.js';

// The surrounding spaces keep "Storgata 1" from matching "Storgata 12".
const createPhrase = (text) => ` ${splitWords(text).join(' ')} `;

const listHousePhrases = ({ name, address = '' }) =>
  [name, address.split(',')[0]].map(createPhrase).filter((phrase) => phrase.trim() !== '');

/** Returns a function from a text to the id of the only house that it names, if there is one. */
const createHouseFinder = (houses) => {
  const entries = houses.map((house) => ({ id: house.id, phrases: listHousePhrases(house) }));
  return (text) => {
    if (!text) return undefined;
    const phrase = createPhrase(text);
    const exactMatches = entries.filter(({ phrases }) => phrases[0] === phrase);
    if (exactMatches.length === 1) return exactMatches[0].id;
    const matches = entries.filter(({ phrases }) =>
      phrases.some((housePhrase) => phrase.includes(housePhrase) || housePhrase.startsWith(phrase)),
    );
    return matches.length === 1 ? matches[0].id : undefined;
  };
};

/**
 * Returns `suggestHouseId(row, supplierHouseId)`, which returns null if the user must choose. The
 * row's own cells precede the file's title, sheet name and file name, and then `defaultHouseId`.
 */
export const createHouseSuggester = (
  { skippedRows, sheetName, fileName, defaultHouseId },
  houses,
) => {
  if (houses.length === 1) return () => houses[0].id;

  const findHouseId = memoize(createHouseFinder(houses));
  const titles = skippedRows.filter(({ code }) => code === 'title').map(({ text }) => text);
  const fileHouseId =
    [titles.join(' '), sheetName, fileName].map(findHouseId).find(Boolean) ?? defaultHouseId;
  return (row, supplierHouseId) => {
    // A house cell that names no known house must not fall back to another house.
    if (row.house) return findHouseId(row.house) ?? null;
    return (
      findHouseId(row.text) ?? findHouseId(row.message) ?? fileHouseId ?? supplierHouseId ?? null
    );
  };
};

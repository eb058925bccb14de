import { readFile } from 'node:fs/promises';

import { normalizeBooks } from '../../domain/collections.js';
import { MAX_YEAR, MIN_YEAR } from '../../domain/days.js';
import { MAX_AMOUNT } from '../../domain/money.js';
import { booksFileSchema } from './booksFileSchema.js';

const MAX_REPORTED_ISSUES = 10;

const REASON_BY_ERROR_CODE = {
  amountInvalid: 'expected øre as a JSON integer',
  amountAmbiguous: 'expected øre as a JSON integer',
  amountNotPositive: 'expected an amount above 0',
  amountTooLarge: `expected at most ${MAX_AMOUNT} øre`,
  dayInvalid: 'expected a valid day as YYYY-MM-DD',
  dueDayInvalid: 'expected an integer from 1 to 28',
  endNotAfterStart: 'expected a day after startDate',
  lifetimeInvalid: 'expected an integer from 1 to 30',
  shareInvalid: 'expected a number from 0 to 100',
  taxRateInvalid: 'expected a number from 0 to 1',
  yearOutOfRange: `expected a year from ${MIN_YEAR} to ${MAX_YEAR}`,
  yearRepeated: 'duplicate year',
};

const readJson = async (filePath) => {
  try {
    // TextDecoder removes the byte order mark that some editors write.
    return JSON.parse(new TextDecoder().decode(await readFile(filePath)));
  } catch (error) {
    throw new Error(`Cannot read ${filePath} as JSON: ${error.message}`, { cause: error });
  }
};

const formatIssue = ({ path, message, options }, json) => {
  const value = path.reduce((parent, key) => parent?.[key], json);
  const reason = options
    ? `expected one of ${options.join(', ')}`
    : (REASON_BY_ERROR_CODE[message] ?? message);
  const isScalar = value !== undefined && typeof value !== 'object';
  const received = isScalar ? ` (received ${JSON.stringify(value)})` : '';
  return `  ${path.join('.') || 'top level'}: ${reason}${received}`;
};

/** Returns the books in `filePath`, or throws an Error that names the invalid fields. */
export const readBooksFile = async (filePath) => {
  const json = await readJson(filePath);
  const { data: books, error } = booksFileSchema.safeParse(json);
  if (error) {
    const issues = error.issues.slice(0, MAX_REPORTED_ISSUES);
    const details = issues.map((issue) => formatIssue(issue, json)).join('\n');
    throw new Error(`${filePath} is not a valid books file:\n${details}`);
  }
  return normalizeBooks(books);
};

import { readFile } from 'node:fs/promises';

import { normalizeBooks } from '../../domain/collections.js';
import { booksFileSchema } from './booksFileSchema.js';

const MAX_REPORTED_ISSUES = 10;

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
  const reason = options ? `expected one of ${options.join(', ')}` : message;
  const isScalar = value !== undefined && typeof value !== 'object';
  const received = isScalar ? ` (received ${JSON.stringify(value)})` : '';
  return `  ${path.join('.') || 'top level'}: ${reason}${received}`;
};

/** A new end change replaces the old one. In a file, the newer is the one listed later. */
const removeReplacedEndChanges = (tenancyChanges) =>
  tenancyChanges.filter((change) => {
    const isEndOfSameContract = (other) =>
      other.kind === 'end' && other.contractId === change.contractId;
    return change.kind !== 'end' || change === tenancyChanges.findLast(isEndOfSameContract);
  });

/** Returns the books in `filePath`, or throws an Error that names the invalid fields. */
export const readBooksFile = async (filePath) => {
  const json = await readJson(filePath);
  const { data: books, error } = booksFileSchema.safeParse(json);
  if (error) {
    const issues = error.issues.slice(0, MAX_REPORTED_ISSUES);
    const details = issues.map((issue) => formatIssue(issue, json)).join('\n');
    throw new Error(`${filePath} is not a valid books file:\n${details}`);
  }
  return normalizeBooks({
    ...books,
    tenancyChanges: removeReplacedEndChanges(books.tenancyChanges),
  });
};

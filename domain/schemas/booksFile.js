import { z } from 'zod/v3';

import { addIssue } from './fields.js';

export const BOOKS_FILE_FORMAT = 1;

// A repeated record would count twice, and one without a house would not count at all.
const requireConsistentIds = (books, collections, context) => {
  const houseIds = new Set(books.houses.map((house) => house.id));
  for (const collection of collections) {
    const seenIds = new Set();
    books[collection].forEach((record, index) => {
      if (seenIds.has(record.id)) addIssue(context, [collection, index, 'id'], 'duplicate id');
      if (record.houseId && !houseIds.has(record.houseId)) {
        addIssue(context, [collection, index, 'houseId'], 'unknown house');
      }
      seenIds.add(record.id);
    });
  }
};

/** Builds the schema of a books file from its records' schemas and its other top-level fields. */
export const createBooksFileSchema = (schemaByCollection, topLevelFields) =>
  z
    .object({
      format: z.literal(BOOKS_FILE_FORMAT),
      ...topLevelFields,
      ...Object.fromEntries(
        Object.entries(schemaByCollection).map(([collection, schema]) => [
          collection,
          z.array(schema).default([]),
        ]),
      ),
    })
    .superRefine((books, context) =>
      requireConsistentIds(books, Object.keys(schemaByCollection), context),
    );

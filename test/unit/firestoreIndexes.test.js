// The emulator runs any query without an index. This file covers the app's queries, and
// dev/functions/enforceIndexes.js checks each server query that a test runs.
import { readFileSync } from 'node:fs';

import { SYNCED_COLLECTIONS } from '../../domain/collections.js';

const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

describe.each(SYNCED_COLLECTIONS)('%s', (collectionGroup) => {
  test.each(['ASCENDING', 'DESCENDING'])('has an index on authUserId and updatedAt %s', (order) => {
    expect(indexes).toContainEqual({
      collectionGroup,
      queryScope: 'COLLECTION',
      fields: [
        { fieldPath: 'authUserId', order: 'ASCENDING' },
        { fieldPath: 'updatedAt', order },
      ],
    });
  });

  // An index on a timestamp alone limits its collection to 500 writes a second.
  test('has no index on updatedAt alone', () => {
    expect(fieldOverrides).toContainEqual({ collectionGroup, fieldPath: 'updatedAt', indexes: [] });
  });
});

test('chunk data is exempt from indexing', () => {
  expect(fieldOverrides).toContainEqual({
    collectionGroup: 'fileChunks',
    fieldPath: 'data',
    indexes: [],
  });
});

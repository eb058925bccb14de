// The emulator runs any query without an index, so only this test notices a missing one.
import { readFileSync } from 'node:fs';

import { SYNCED_COLLECTIONS } from '../../domain/collections.js';

const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

// Server queries filter on these fields and rely on their automatic single-field indexes.
const QUERIED_FIELDS = [
  'authUserId',
  'houseId',
  'contractId',
  'ownerId',
  'fileKey',
  'pdfKey',
  'signedPdfKey',
  'linkHashes',
  'signedCopyQueuedAt',
  'nextDueDate',
  'updatedAt',
];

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
});

test("a year's expenses have an index for the tax return", () => {
  expect(indexes).toContainEqual({
    collectionGroup: 'expenses',
    queryScope: 'COLLECTION',
    fields: [
      { fieldPath: 'authUserId', order: 'ASCENDING' },
      { fieldPath: 'date', order: 'ASCENDING' },
    ],
  });
});

test('chunk data is exempt from indexing', () => {
  expect(fieldOverrides).toContainEqual({
    collectionGroup: 'fileChunks',
    fieldPath: 'data',
    indexes: [],
  });
});

test.each(QUERIED_FIELDS)('%s is not exempt from indexing', (queriedField) => {
  expect(fieldOverrides.map(({ fieldPath }) => fieldPath)).not.toContain(queriedField);
});

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField, serverTimestamp } from 'firebase/firestore';

import { HOUSE_RECORD_COLLECTIONS } from '../../domain/collections.js';
import { createId } from '../support/books.js';
import { SECOND_HOUSE_ID, setUpRulesEnvironment } from './environment.js';
import { buildRecord, EDITABLE_COLLECTIONS, prepareRecord, seedRecord } from './records.js';
import { buildCreate, buildTombstone, buildUpdate, commitAsOwner } from './writes.js';

setUpRulesEnvironment();

test.each([
  ['updatedAt', "is the server's time", serverTimestamp(), new Date('2026-01-01')],
  ['updatedAt', 'is required', serverTimestamp(), undefined],
  ['operationIds', 'has at most 8 entries', Array(8).fill('id'), Array(9).fill('id')],
  ['operationIds', 'holds only strings', ['id', '1'], ['id', 1]],
  ['operationIds', 'has at most 512 characters', ['x'.repeat(512)], ['x'.repeat(513)]],
  ['operationIds', 'is required', [], undefined],
])('%s %s', async (field, _description, allowedValue, deniedValue) => {
  const expense = buildRecord('expenses');
  await assertFails(commitAsOwner(buildCreate('expenses', expense, { [field]: deniedValue })));
  await assertSucceeds(commitAsOwner(buildCreate('expenses', expense, { [field]: allowedValue })));
});

describe.each(EDITABLE_COLLECTIONS)('an update in %s', (collection) => {
  test('adds exactly 1 to the revision', async () => {
    const record = await seedRecord(collection);
    await assertFails(commitAsOwner(buildUpdate(collection, record, { revision: 1 })));
    await assertFails(commitAsOwner(buildUpdate(collection, record, { revision: 3 })));
    await assertSucceeds(commitAsOwner(buildUpdate(collection, record, { revision: 2 })));
  });

  test('sets updatedAt', async () => {
    const record = await seedRecord(collection);
    await assertFails(commitAsOwner(buildUpdate(collection, record, { updatedAt: undefined })));
    await assertSucceeds(commitAsOwner(buildUpdate(collection, record)));
  });

  test('cannot change houseId', async () => {
    const record = await seedRecord(collection);
    await assertFails(commitAsOwner(buildUpdate(collection, record, { houseId: SECOND_HOUSE_ID })));
    await assertSucceeds(commitAsOwner(buildUpdate(collection, record)));
  });

  test('is validated like a create', async () => {
    const record = await seedRecord(collection);
    await assertFails(commitAsOwner(buildUpdate(collection, record, { role: 'admin' })));
    await assertSucceeds(commitAsOwner(buildUpdate(collection, record)));
  });
});

test.each(['tenancyChanges', 'payments'])(
  'an update in %s cannot change contractId',
  async (collection) => {
    const record = await seedRecord(collection);
    await assertFails(commitAsOwner(buildUpdate(collection, record, { contractId: createId() })));
    await assertSucceeds(
      commitAsOwner(buildUpdate(collection, record, { contractId: record.contractId })),
    );
  },
);

test('an update can remove only an optional field', async () => {
  const house = await seedRecord('houses', { note: 'Basement flat' });
  await assertFails(commitAsOwner(buildUpdate('houses', house, { name: deleteField() })));
  await assertSucceeds(commitAsOwner(buildUpdate('houses', house, { note: deleteField() })));
});

describe.each(HOUSE_RECORD_COLLECTIONS)('%s', (collection) => {
  test('a create has revision 1', async () => {
    const record = await prepareRecord(collection);
    await assertFails(commitAsOwner(buildCreate(collection, record, { revision: 2 })));
    await assertSucceeds(commitAsOwner(buildCreate(collection, record, { revision: 1 })));
  });

  test('a replayed create is denied', async () => {
    const create = buildCreate(collection, await prepareRecord(collection));
    await assertSucceeds(commitAsOwner(create));
    await assertFails(commitAsOwner(create));
  });

  test('a tombstone needs an existing record', async () => {
    const record = await prepareRecord(collection);
    await assertFails(commitAsOwner(buildTombstone(collection, record, { revision: 1 })));
    await commitAsOwner(buildCreate(collection, record));
    await assertSucceeds(commitAsOwner(buildTombstone(collection, record)));
  });

  test('a tombstone keeps no content', async () => {
    const record = await seedRecord(collection);
    await assertFails(commitAsOwner(buildUpdate(collection, record, { deleted: true })));
    await assertSucceeds(commitAsOwner(buildTombstone(collection, record)));
  });

  test('a tombstone is final', async () => {
    const record = await seedRecord(collection);
    await assertSucceeds(commitAsOwner(buildTombstone(collection, record)));
    await assertFails(commitAsOwner(buildCreate(collection, record, { revision: 3 })));
    await assertFails(commitAsOwner(buildTombstone(collection, record, { revision: 3 })));
  });
});

test.each([
  ['a stale revision', { revision: 1 }],
  ['another houseId', { houseId: SECOND_HOUSE_ID }],
  ['no houseId', { houseId: undefined }],
  ['deleted: false', { deleted: false }],
])('a tombstone with %s is denied', async (_description, overrides) => {
  const expense = await seedRecord('expenses');
  await assertFails(commitAsOwner(buildTombstone('expenses', expense, overrides)));
  await assertSucceeds(commitAsOwner(buildTombstone('expenses', expense)));
});

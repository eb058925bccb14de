import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { HOUSE_RECORD_COLLECTIONS, SYNCED_COLLECTIONS } from '../../domain/collections.js';
import { createId, HOUSE_ID } from '../support/books.js';
import {
  clients,
  DELETED_HOUSE_ID,
  OTHER_USER_HOUSE_ID,
  OTHER_USER_ID,
  OWNER_ID,
  SECOND_HOUSE_ID,
  setUpRulesEnvironment,
} from './environment.js';
import {
  buildRecord,
  EDITABLE_COLLECTIONS,
  prepareRecord,
  seedRecord,
  seedRecords,
} from './records.js';
import { buildCreate, buildTombstone, buildUpdate, commitAs, commitAsOwner } from './writes.js';

setUpRulesEnvironment();

const assertOnlyOwnerCanWrite = async (write) => {
  await assertFails(commitAs('signedOut', write));
  await assertFails(commitAs('otherUser', write));
  await assertFails(
    commitAs('otherUser', { ...write, data: { ...write.data, authUserId: OTHER_USER_ID } }),
  );
  await assertSucceeds(commitAsOwner(write));
};

const assertOnlyOwnerCanRead = async (readAs) => {
  await assertFails(readAs(clients.signedOut));
  await assertFails(readAs(clients.otherUser));
  await assertSucceeds(readAs(clients.owner));
};

const seedOwnedDocument = async (collection) => {
  const record = { id: createId(), houseId: HOUSE_ID };
  await seedRecords(collection, [record]);
  return record;
};

describe.each(SYNCED_COLLECTIONS)('reading %s', (collection) => {
  test('only the owner gets a document', async () => {
    const { id } = await seedOwnedDocument(collection);
    await assertOnlyOwnerCanRead((client) => client.doc(`${collection}/${id}`).get());
  });

  test("only the owner queries the owner's changes", () =>
    assertOnlyOwnerCanRead((client) =>
      client.collection(collection).where('authUserId', '==', OWNER_ID).orderBy('updatedAt').get(),
    ));

  test('a query must filter on authUserId', async () => {
    const houseQuery = clients.owner.collection(collection).where('houseId', '==', HOUSE_ID);
    await assertFails(houseQuery.get());
    await assertSucceeds(houseQuery.where('authUserId', '==', OWNER_ID).get());
  });
});

describe.each(EDITABLE_COLLECTIONS)('updating %s', (collection) => {
  test('only the owner updates a record', async () => {
    await assertOnlyOwnerCanWrite(buildUpdate(collection, await seedRecord(collection)));
  });

  test('authUserId cannot change', async () => {
    const record = await seedRecord(collection);
    await assertFails(
      commitAsOwner(buildUpdate(collection, record, { authUserId: OTHER_USER_ID })),
    );
    await assertSucceeds(commitAsOwner(buildUpdate(collection, record)));
  });
});

describe.each(HOUSE_RECORD_COLLECTIONS)('creating and deleting %s', (collection) => {
  test('only the owner creates a record', async () => {
    await assertOnlyOwnerCanWrite(buildCreate(collection, await prepareRecord(collection)));
  });

  test("a record cannot be created with another user's authUserId", async () => {
    const record = await prepareRecord(collection);
    await assertFails(
      commitAsOwner(buildCreate(collection, record, { authUserId: OTHER_USER_ID })),
    );
    await assertSucceeds(commitAsOwner(buildCreate(collection, record)));
  });

  test.each([
    ["another user's", OTHER_USER_HOUSE_ID],
    ['a deleted', DELETED_HOUSE_ID],
  ])('a record cannot be created in %s house', async (_description, deniedHouseId) => {
    const createInHouse = async (houseId) =>
      commitAsOwner(buildCreate(collection, await prepareRecord(collection, { houseId })));
    await assertFails(createInHouse(deniedHouseId));
    await assertSucceeds(createInHouse(SECOND_HOUSE_ID));
  });

  test('only the owner writes a tombstone', async () => {
    await assertOnlyOwnerCanWrite(buildTombstone(collection, await seedRecord(collection)));
  });

  test('a record is deleted only by a tombstone', async () => {
    const tombstone = buildTombstone(collection, await seedRecord(collection));
    await assertFails(clients.owner.doc(tombstone.path).delete());
    await assertSucceeds(commitAsOwner(tombstone));
  });
});

describe('while a house is being deleted', () => {
  test('the house cannot be updated', async () => {
    const updateHouse = async (id) =>
      commitAsOwner(buildUpdate('houses', await seedRecord('houses', { id })));
    await assertFails(updateHouse(DELETED_HOUSE_ID));
    await assertSucceeds(updateHouse(HOUSE_ID));
  });

  test('its records cannot be updated', async () => {
    const updateExpense = async (houseId) =>
      commitAsOwner(buildUpdate('expenses', await seedRecord('expenses', { houseId })));
    await assertFails(updateExpense(DELETED_HOUSE_ID));
    await assertSucceeds(updateExpense(HOUSE_ID));
  });
});

describe.each(['profiles', 'houses'])('server-created %s', (collection) => {
  test('the owner can write a document only after the server has created it', async () => {
    const record = buildRecord(collection, { id: SECOND_HOUSE_ID });
    await assertFails(commitAsOwner(buildCreate(collection, record)));
    await seedRecords(collection, [record]);
    await assertSucceeds(commitAsOwner(buildCreate(collection, record, { revision: 2 })));
  });

  test('the owner cannot delete a document', async () => {
    const record = await seedRecord(collection);
    await assertFails(clients.owner.doc(`${collection}/${record.id}`).delete());
    await assertFails(commitAsOwner(buildTombstone(collection, record, { houseId: HOUSE_ID })));
    await assertSucceeds(commitAsOwner(buildUpdate(collection, record)));
  });
});

const CLOSED_COLLECTIONS = [
  'signInCodes',
  'rateLimits',
  'deletions',
  'signingOrders',
  `houses/${HOUSE_ID}/notes`,
];

describe.each(['owner', 'otherUser', 'signedOut'])('as %s', (identity) => {
  test.each(['accounts', 'signatures', 'submissions', 'files', ...CLOSED_COLLECTIONS])(
    'a document in %s cannot be created, edited or deleted',
    async (collection) => {
      const record = await seedOwnedDocument(collection);
      await assertFails(commitAs(identity, buildCreate(collection, { ...record, id: createId() })));
      await assertFails(commitAs(identity, buildUpdate(collection, record)));
      await assertFails(commitAs(identity, buildTombstone(collection, record)));
      await assertFails(clients[identity].doc(`${collection}/${record.id}`).delete());
    },
  );

  test.each(CLOSED_COLLECTIONS)('%s cannot be read', async (collection) => {
    const { id } = await seedOwnedDocument(collection);
    const reference = clients[identity].collection(collection);
    await assertFails(reference.doc(id).get());
    await assertFails(reference.where('authUserId', '==', OWNER_ID).get());
  });
});

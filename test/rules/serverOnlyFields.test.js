import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField } from 'firebase/firestore';

import { RECORD_SCHEMAS } from '../../domain/schemas/recordSchemas.js';
import { clients, OTHER_USER_HOUSE_ID, OWNER_ID, setUpRulesEnvironment } from './environment.js';
import { prepareSave, seedRecord } from './records.js';
import { buildUpdate, commitAsOwner } from './writes.js';

setUpRulesEnvironment();

const SERVER_FIELDS = [
  ['profiles', 'role', 'user', 'admin'],
  ['profiles', 'plan', 'free', 'paid'],
  ['profiles', 'createdAt', '2026-01-01T12:00:00.000Z', '2020-01-01T12:00:00.000Z'],
  ['houses', 'createdAt', '2026-01-01T12:00:00.000Z', '2020-01-01T12:00:00.000Z'],
  ['recurringRules', 'lastGenerated', '2026-03-01', '2026-01-01'],
  ['recurringRules', 'nextDueDate', '2026-04-01', '2026-02-01'],
  ['contracts', 'signingMethod', 'paper', 'eid'],
  ['contracts', 'signedOn', '2026-01-01', '2025-01-01'],
  ['contracts', 'pdfKey', 'first-key', 'second-key'],
  ['contracts', 'signedPdfKey', 'first-key', 'second-key'],
  ['contracts', 'signingOrderId', 'first-order', 'second-order'],
];

const assertFieldCannotBeAdded = async (collection, field, value) => {
  const write = await prepareSave(collection);
  await assertFails(commitAsOwner({ ...write, data: { ...write.data, [field]: value } }));
  await assertSucceeds(commitAsOwner(write));
};

describe.each(Object.keys(RECORD_SCHEMAS))('%s', (collection) => {
  test.each([
    ['role', 'admin'],
    ['plan', 'paid'],
  ])('the owner cannot add %s', (field, value) =>
    assertFieldCannotBeAdded(collection, field, value),
  );
});

describe.each(SERVER_FIELDS)('%s.%s', (collection, field, storedValue, otherValue) => {
  test('the owner cannot add it', () => assertFieldCannotBeAdded(collection, field, storedValue));

  test('an update must leave it unchanged', async () => {
    const record = await seedRecord(collection, { [field]: storedValue });
    await assertFails(commitAsOwner(buildUpdate(collection, record, { [field]: otherValue })));
    await assertFails(commitAsOwner(buildUpdate(collection, record, { [field]: deleteField() })));
    await assertSucceeds(commitAsOwner(buildUpdate(collection, record)));
  });
});

test.each([
  ['role', 'admin'],
  ['plan', 'paid'],
  ['houseIds', [OTHER_USER_HOUSE_ID]],
  ['deletedHouseIds', []],
  ['storageBytes', -1],
])('the owner reads the account but cannot set its %s', async (field, value) => {
  const account = clients.owner.doc(`accounts/${OWNER_ID}`);
  await assertFails(account.update({ [field]: value }));
  await assertSucceeds(account.get());
});

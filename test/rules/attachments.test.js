import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { COLLECTION_BY_OWNER_TYPE } from '../../domain/schemas/attachment.js';
import { buildAttachment, createId } from '../support/books.js';
import { OTHER_USER_ID, SECOND_HOUSE_ID, setUpRulesEnvironment } from './environment.js';
import { buildRecord, prepareRecord, seedFile, seedRecord, seedRecords } from './records.js';
import { buildCreate, buildTombstone, buildUpdate, commitAsOwner } from './writes.js';

setUpRulesEnvironment();

const createAttachment = (attachment) => commitAsOwner(buildCreate('attachments', attachment));

test('an attachment needs a file', async () => {
  const attachment = buildAttachment(await seedRecord('expenses'));
  await assertFails(createAttachment(attachment));
  await seedFile(attachment);
  await assertSucceeds(createAttachment(attachment));
});

test.each([
  ['is not ready', { isReady: false }],
  ['belongs to another user', { authUserId: OTHER_USER_ID }],
  ['has another size', { sizeBytes: 999 }],
  ['has another MIME type', { mime: 'application/pdf' }],
])('an attachment is denied if its file %s', async (_description, fileOverrides) => {
  const attachment = await prepareRecord('attachments');
  await seedFile(attachment, fileOverrides);
  await assertFails(createAttachment(attachment));
  await seedFile(attachment);
  await assertSucceeds(createAttachment(attachment));
});

test("an attachment cannot refer to another attachment's file", async () => {
  const attachment = await prepareRecord('attachments');
  await assertFails(createAttachment({ ...attachment, id: createId() }));
  await assertSucceeds(createAttachment(attachment));
});

test('an attachment can be tombstoned but not edited', async () => {
  const attachment = await seedRecord('attachments');
  await assertFails(commitAsOwner(buildUpdate('attachments', attachment, { name: 'other.jpg' })));
  await assertSucceeds(commitAsOwner(buildTombstone('attachments', attachment)));
});

describe.each(Object.entries(COLLECTION_BY_OWNER_TYPE))('ownerType %s', (ownerType, collection) => {
  const attachTo = async (parent) => {
    const attachment = buildAttachment(parent, { ownerType });
    await seedFile(attachment);
    return createAttachment(attachment);
  };

  test('the parent record must exist', async () => {
    const parent = buildRecord(collection);
    await assertFails(attachTo(parent));
    await seedRecords(collection, [parent]);
    await assertSucceeds(attachTo(parent));
  });

  test('the parent record must be in the same house', async () => {
    const parent = await seedRecord(collection);
    await assertFails(attachTo({ ...parent, houseId: SECOND_HOUSE_ID }));
    await assertSucceeds(attachTo(parent));
  });

  test('the parent record must not be a tombstone', async () => {
    const parent = await seedRecord(collection);
    await assertSucceeds(attachTo(parent));
    await commitAsOwner(buildTombstone(collection, parent));
    await assertFails(attachTo(parent));
  });
});

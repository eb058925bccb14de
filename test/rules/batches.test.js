// The rules of one commit may access at most 20 documents.
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { HOUSE_RECORD_COLLECTIONS } from '../../domain/collections.js';
import { COLLECTION_BY_OWNER_TYPE } from '../../domain/schemas/attachment.js';
import {
  buildAttachment,
  buildContract,
  buildExpense,
  buildPayment,
  createId,
} from '../support/books.js';
import { OTHER_USER_HOUSE_ID, OWNER_HOUSE_IDS, setUpRulesEnvironment } from './environment.js';
import {
  buildContractPhoto,
  buildDraft,
  buildRecord,
  seedFile,
  seedRecord,
  seedRecords,
} from './records.js';
import { buildCreate, buildTombstone, buildUpdate, commitAsOwner } from './writes.js';

setUpRulesEnvironment();

const MIXED_COLLECTIONS = HOUSE_RECORD_COLLECTIONS.filter((name) => name !== 'attachments');

const buildList = (length, buildItem) => Array.from({ length }, (_, index) => buildItem(index));

const getHouseId = (index) => OWNER_HOUSE_IDS[index % OWNER_HOUSE_IDS.length];

const prepareTombstones = async (collection, records) => {
  await seedRecords(collection, records);
  return records.map((record) => buildTombstone(collection, record));
};

test('one commit creates 200 imported payments for 30 contracts in 4 houses', async () => {
  const contracts = buildList(30, (index) => buildContract({ houseId: getHouseId(index) }));
  await seedRecords('contracts', contracts);
  const importId = createId();
  const payments = buildList(200, (index) =>
    buildPayment(contracts[index % 30], { importId, importKey: `row-${index}` }),
  );
  await assertSucceeds(
    commitAsOwner(...payments.map((payment) => buildCreate('payments', payment))),
  );
});

test('commits of 200 creates, updates and tombstones can mix 8 collections and 4 houses', async () => {
  const entries = MIXED_COLLECTIONS.flatMap((collection) =>
    buildList(25, (index) => [collection, buildRecord(collection, { houseId: getHouseId(index) })]),
  );
  const commitEntries = (buildWrite, revision) =>
    commitAsOwner(
      ...entries.map(([collection, record]) => buildWrite(collection, record, { revision })),
    );
  await assertSucceeds(commitEntries(buildCreate, 1));
  await assertSucceeds(commitEntries(buildUpdate, 2));
  await assertSucceeds(commitEntries(buildTombstone, 3));
});

test('one denied write denies its whole commit', async () => {
  const allowedWrite = buildCreate('expenses', buildExpense());
  const deniedWrite = buildCreate('expenses', buildExpense({ houseId: OTHER_USER_HOUSE_ID }));
  await assertFails(commitAsOwner(allowedWrite, deniedWrite));
  await assertSucceeds(commitAsOwner(allowedWrite));
});

test.each(Object.entries(COLLECTION_BY_OWNER_TYPE))(
  'one commit tombstones a record of ownerType %s and its 20 attachments',
  async (ownerType, collection) => {
    const parent = await seedRecord(collection);
    const attachments = buildList(20, () => buildAttachment(parent, { ownerType }));
    const tombstones = await prepareTombstones('attachments', attachments);
    await assertSucceeds(commitAsOwner(buildTombstone(collection, parent), ...tombstones));
  },
);

test('one commit tombstones 100 expenses and their receipts', async () => {
  const expenses = buildList(100, (index) => buildExpense({ houseId: getHouseId(index) }));
  const receipts = expenses.map((expense) => buildAttachment(expense));
  const expenseTombstones = await prepareTombstones('expenses', expenses);
  const receiptTombstones = await prepareTombstones('attachments', receipts);
  await assertSucceeds(commitAsOwner(...expenseTombstones, ...receiptTombstones));
});

test('one commit tombstones 19 drafts and their photos', async () => {
  const drafts = buildList(19, () => buildDraft());
  const draftTombstones = await prepareTombstones('contracts', drafts);
  const photoTombstones = await prepareTombstones('attachments', drafts.map(buildContractPhoto));
  await assertSucceeds(commitAsOwner(...draftTombstones, ...photoTombstones));
});

test('one commit creates receipts for 9 expenses', async () => {
  const expenses = buildList(9, () => buildExpense());
  const receipts = expenses.map((expense) => buildAttachment(expense));
  await seedRecords('expenses', expenses);
  await Promise.all(receipts.map((receipt) => seedFile(receipt)));
  await assertSucceeds(
    commitAsOwner(...receipts.map((receipt) => buildCreate('attachments', receipt))),
  );
});

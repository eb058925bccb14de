import { buildBooks, buildExpense, buildHouse, createId } from '../support/books.js';
import { buildDraft, closeDevices, openDevice } from '../support/device.js';
import { createLandlord, listRecords } from '../support/emulator.js';

let landlord;
let expense;
let phone;
let laptop;

const listStoredAmounts = async () =>
  (await listRecords(landlord, 'expenses')).map(({ amount }) => amount).sort();

const saveAmount = (device, amount, added) =>
  device.services.records.saveRecord('expenses', { ...expense, amount }, { added });

const deleteExpense = (device) => device.services.records.deleteRecord('expenses', expense);

/** Makes `phoneChange` offline, lets `laptopChange` reach the server first, and reconnects. */
const createConflict = async (phoneChange, laptopChange) => {
  phone.setOnline(false);
  await phoneChange();
  await laptopChange();
  await laptop.waitUntilSynced();
  phone.setOnline(true);
  return phone.waitForFailedEntries();
};

beforeEach(async () => {
  const houses = [buildHouse(), buildHouse({ id: createId(), name: 'Hytta' })];
  landlord = await createLandlord(
    buildBooks({ houses, expenses: [buildExpense({ amount: 100_00 })] }),
  );
  [expense] = landlord.books.expenses;
  [phone, laptop] = await Promise.all([openDevice(landlord), openDevice(landlord)]);
});

afterEach(closeDevices);

describe('a write that is sent again after a lost response', () => {
  const resendAfter = async (laptopChange) => {
    phone.shouldLoseResponse = () => true;
    await saveAmount(phone, 200_00);
    await laptop.pullUntil(() => laptop.books.expenses[0].amount === 200_00);
    await laptopChange();
    await laptop.waitUntilSynced();
    phone.shouldLoseResponse = () => false;
    await phone.restartApp();
    await phone.waitUntilSynced();
  };

  test('does not undo another device’s later edit', async () => {
    await resendAfter(() => saveAmount(laptop, 300_00));

    expect(await listStoredAmounts()).toEqual([300_00]);
    expect(phone.syncStatus.failedEntries).toEqual([]);
  });

  test('does not undo another device’s later delete', async () => {
    await resendAfter(() => deleteExpense(laptop));

    expect(await listStoredAmounts()).toEqual([]);
    expect(phone.syncStatus.failedEntries).toEqual([]);
  });
});

describe('an edit of a record that another device has edited', () => {
  let entry;

  beforeEach(async () => {
    [entry] = await createConflict(
      () => saveAmount(phone, 200_00, [buildDraft()]),
      () => saveAmount(laptop, 300_00),
    );
  });

  test('is kept with the reason, while the server’s version shows', () => {
    expect(entry).toMatchObject({ failureCode: 'changedElsewhere', fields: { amount: 200_00 } });
    expect(phone.books.expenses).toMatchObject([{ amount: 300_00 }]);
  });

  test('blocks no other entry', async () => {
    await phone.services.records.saveRecord('expenses', {
      ...expense,
      id: createId(),
      amount: 400_00,
    });
    await phone.waitUntilSynced();

    expect(await listStoredAmounts()).toEqual([300_00, 400_00]);
  });

  test('replaces the server’s version on retry', async () => {
    await phone.services.failedEntries.retryEntry(entry);
    await phone.waitUntilSynced();

    expect(await listStoredAmounts()).toEqual([200_00]);
    expect(phone.syncStatus.failedEntries).toEqual([]);
  });

  test('still delivers its receipt when it is discarded', async () => {
    await phone.services.failedEntries.discardEntry(entry);
    await phone.waitUntilSynced();

    expect(await listStoredAmounts()).toEqual([300_00]);
    expect(await listRecords(landlord, 'attachments')).toHaveLength(1);
  });
});

test('an edit does not bring back a record that another device has deleted', async () => {
  const entries = await createConflict(
    () => saveAmount(phone, 200_00),
    () => deleteExpense(laptop),
  );

  expect(entries).toMatchObject([{ failureCode: 'deletedElsewhere' }]);
  expect(await listStoredAmounts()).toEqual([]);
});

test('a delete does not remove a record that another device has edited', async () => {
  const entries = await createConflict(
    () => deleteExpense(phone),
    () => saveAmount(laptop, 300_00),
  );

  expect(entries).toMatchObject([{ failureCode: 'changedElsewhere', fields: null }]);
  expect(phone.books.expenses).toMatchObject([{ amount: 300_00 }]);
});

test('a record whose delete is refused keeps its synced and queued receipts', async () => {
  await saveAmount(phone, 200_00, [buildDraft()]);
  await laptop.pullUntil(
    () => laptop.books.attachments.length === 1 && laptop.books.expenses[0].amount === 200_00,
  );
  await createConflict(
    () => saveAmount(phone, 250_00, [buildDraft()]).then(() => deleteExpense(phone)),
    () => saveAmount(laptop, 300_00),
  );
  await phone.waitUntilSynced();

  expect(await listRecords(landlord, 'attachments')).toHaveLength(2);
});

test('an expense that two devices move to another house is stored once', async () => {
  const movedExpense = { ...expense, houseId: landlord.books.houses[1].id };
  phone.setOnline(false);
  await phone.services.records.saveRecord('expenses', movedExpense);
  await laptop.services.records.saveRecord('expenses', movedExpense);
  await laptop.waitUntilSynced();
  phone.setOnline(true);
  await phone.waitUntilSynced();

  expect(await listStoredAmounts()).toEqual([100_00]);
});

test('an entry whose house was deleted moves to another house with its receipt', async () => {
  const draft = buildDraft();
  const otherHouseId = landlord.books.houses[1].id;
  const [entry] = await createConflict(
    () => saveAmount(phone, 200_00, [draft]),
    () => laptop.services.houses.deleteHouse(landlord.houseId),
  );
  expect(entry.failureCode).toBe('houseDeleted');

  await phone.services.failedEntries.moveEntry(entry, otherHouseId);
  await laptop.pullUntil(() => laptop.books.attachments.length === 1);

  expect(laptop.books.expenses).toMatchObject([{ houseId: otherHouseId, amount: 200_00 }]);
  expect(await laptop.services.attachments.getBytes(laptop.books.attachments[0])).toEqual(
    draft.bytes,
  );
});

test('a house that another device deletes takes its records and files off this one', async () => {
  await saveAmount(phone, 200_00, [buildDraft()]);
  await phone.waitUntilSynced();
  await laptop.services.houses.deleteHouse(landlord.houseId);
  await phone.pullUntil(() => phone.adapters.deviceFiles.bytesByName.size === 0);

  expect(phone.books).toMatchObject({ houses: [{ name: 'Hytta' }], expenses: [], attachments: [] });
  expect([...phone.adapters.keyValueStore.values.values()].join()).not.toContain(expense.supplier);
});

test('an open form whose house another device deletes saves to another house', async () => {
  const houseId = landlord.books.houses[1].id;
  await laptop.services.houses.deleteHouse(landlord.houseId);
  await phone.pullUntil(() => phone.books.houses.length === 1);
  await phone.services.records.saveRecord('expenses', { ...expense, houseId });
  await phone.waitUntilSynced();

  expect(phone.syncStatus.failedEntries).toEqual([]);
  expect(await listRecords(landlord, 'expenses')).toMatchObject([{ houseId, amount: 100_00 }]);
});

test('a moved entry does not bring back a queued receipt that was removed', async () => {
  const [entry] = await createConflict(
    async () => {
      await saveAmount(phone, 200_00, [buildDraft()]);
      await phone.services.records.deleteRecord('attachments', phone.books.attachments[0]);
    },
    () => deleteExpense(laptop),
  );
  await phone.services.failedEntries.moveEntry(entry, landlord.houseId);
  await phone.waitUntilSynced();

  expect(await listRecords(landlord, 'attachments')).toEqual([]);
});

import { buildBooks, buildExpense } from '../support/books.js';
import { buildDraft, closeDevices, openDevice } from '../support/device.js';
import { createLandlord, listRecords, waitUntil } from '../support/emulator.js';

let landlord;
let device;

const listSuppliers = (expenses) => expenses.map(({ supplier }) => supplier).sort();

const listStoredSuppliers = async () => listSuppliers(await listRecords(landlord, 'expenses'));

const saveExpense = (supplier, added = [], targetDevice = device) =>
  targetDevice.services.records.saveRecord(
    'expenses',
    buildExpense({ houseId: landlord.houseId, supplier }),
    { added },
  );

const findStoreKey = (area, text) =>
  [...device.adapters.keyValueStore.values].find(
    ([key, value]) => key.includes(area) && value.includes(text),
  )?.[0];

const signOut = async () => {
  await device.services.account.signOut();
  await waitUntil(() => !findStoreKey('/cache/', ''));
};

beforeEach(async () => {
  landlord = await createLandlord(buildBooks({ expenses: [buildExpense({ supplier: 'Synced' })] }));
  device = await openDevice(landlord);
  device.setOnline(false);
});

afterEach(closeDevices);

test('a record saved offline shows at once, as not synced', async () => {
  await saveExpense('Queued');

  expect(device.books.expenses.map(({ supplier, syncState }) => [supplier, syncState])).toEqual([
    ['Synced', undefined],
    ['Queued', 'pending'],
  ]);
});

test('synced and queued records are there after a restart without a connection', async () => {
  await saveExpense('Queued');
  await device.restartApp();

  expect(listSuppliers(device.books.expenses)).toEqual(['Queued', 'Synced']);
});

test('a queued record is sent when the connection returns', async () => {
  await saveExpense('Queued');
  device.setOnline(true);
  await device.waitUntilSynced();

  expect(await listStoredSuppliers()).toEqual(['Queued', 'Synced']);
});

test('a record stays not synced until the server has its file', async () => {
  const stalledMediaStore = { put: () => new Promise(() => {}) };
  const stalledDevice = await openDevice(landlord, { mediaStore: stalledMediaStore });
  await saveExpense('Queued', [buildDraft()], stalledDevice);
  await waitUntil(() => stalledDevice.syncStatus.pendingCount === 1);

  expect(stalledDevice.books.expenses.find(({ supplier }) => supplier === 'Queued').syncState).toBe(
    'pending',
  );
});

test('a record that is created and deleted offline leaves no file anywhere', async () => {
  await saveExpense('Queued', [buildDraft()]);
  await device.services.records.deleteRecord('expenses', device.books.expenses.at(-1));
  device.setOnline(true);
  await device.waitUntilSynced();

  expect(await listStoredSuppliers()).toEqual(['Synced']);
  expect(await listRecords(landlord, 'files')).toEqual([]);
  expect(await device.adapters.deviceFiles.list()).toEqual([]);
});

test('a house cannot be added offline', async () => {
  await expect(device.services.houses.createHouse({})).rejects.toMatchObject({ code: 'offline' });
});

test.each(['keyValueStore', 'deviceFiles'])(
  'a full %s fails the save and queues nothing',
  async (adapterName) => {
    device.adapters[adapterName].isFull = true;

    await expect(saveExpense('Queued', [buildDraft()])).rejects.toMatchObject({
      code: 'deviceStorageFailed',
    });
    expect(listSuppliers(device.books.expenses)).toEqual(['Synced']);
  },
);

test('two tabs that share one store keep each other’s entries', async () => {
  const { keyValueStore, deviceFiles, connectivity } = device.adapters;
  const otherTab = await openDevice(landlord, { keyValueStore, deviceFiles, connectivity });
  await saveExpense('First tab');
  await saveExpense('Second tab', [], otherTab);
  await device.restartApp();

  expect(listSuppliers(device.books.expenses)).toEqual(['First tab', 'Second tab', 'Synced']);
});

test('two tabs that send the same entries store them once', async () => {
  await saveExpense('Queued', [buildDraft({ sizeBytes: 1_500_000 })]);
  const { keyValueStore, deviceFiles, connectivity } = device.adapters;
  const otherTab = await openDevice(landlord, { keyValueStore, deviceFiles, connectivity });
  device.setOnline(true);
  await Promise.all([device.waitUntilSynced(), otherTab.waitUntilSynced()]);

  expect([...device.syncStatus.failedEntries, ...otherTab.syncStatus.failedEntries]).toEqual([]);
  expect(await listStoredSuppliers()).toEqual(['Queued', 'Synced']);
  expect(await listRecords(landlord, 'attachments')).toHaveLength(1);
});

test('a corrupt entry is reported and blocks no other', async () => {
  await saveExpense('Corrupt');
  await saveExpense('Queued');
  device.adapters.keyValueStore.values.set(findStoreKey('/outbox/', 'Corrupt'), '[{"operat');
  await device.restartApp();
  device.setOnline(true);
  await device.waitUntilSynced();

  expect(device.syncStatus.failedEntries).toMatchObject([{ failureCode: 'corrupt' }]);
  expect(await listStoredSuppliers()).toEqual(['Queued', 'Synced']);
});

test('a corrupt cache is read again from the server, and the outbox is kept', async () => {
  await saveExpense('Queued');
  device.killApp();
  device.adapters.keyValueStore.values.set(findStoreKey('/cache/', 'Synced'), '{"collec');
  device.setOnline(true);
  await device.restartApp();

  expect(listSuppliers(device.books.expenses)).toEqual(['Queued', 'Synced']);
});

test('the next user sees nothing of the previous one', async () => {
  await saveExpense('Queued');
  await signOut();
  device.setOnline(true);
  await device.signIn(await createLandlord());

  expect(device.books.expenses).toEqual([]);
  expect(device.syncStatus.pendingCount).toBe(0);
});

test('the outbox and its files wait for a user who was signed out', async () => {
  await saveExpense('Queued', [buildDraft()]);
  await signOut();
  device.setOnline(true);
  await device.signIn(landlord);
  await device.waitUntilSynced();

  expect(await listStoredSuppliers()).toEqual(['Queued', 'Synced']);
  expect(await listRecords(landlord, 'files')).toMatchObject([{ isReady: true, sizeBytes: 1000 }]);
});

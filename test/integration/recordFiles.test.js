import { registerLocalFiles } from '../../dev/app/registerLocalFiles.js';
import { PORTS } from '../../dev/environment.js';
import { buildBooks, buildExpense, buildHouse, createId } from '../support/books.js';
import { buildDraft, closeDevices, openDevice } from '../support/device.js';
import { createMemoryDeviceFiles } from '../support/doubles/memoryDevice.js';
import { createLandlord, listRecords, readDocument, waitUntil } from '../support/emulator.js';

const draft = buildDraft();

let landlord;
let expense;
let device;

beforeEach(async () => {
  landlord = await createLandlord(
    buildBooks({ houses: [buildHouse(), buildHouse({ id: createId() })] }),
  );
  device = await openDevice(landlord);
  expense = buildExpense({ houseId: landlord.houseId });
  await device.services.records.saveRecord('expenses', expense, {
    added: [{ ...draft, id: createId() }],
  });
  await device.waitUntilSynced();
});

afterEach(closeDevices);

const expectNoFiles = async () => {
  await waitUntil(async () => (await readDocument('accounts', landlord.userId)).storageBytes === 0);
  await waitUntil(() => device.adapters.deviceFiles.bytesByName.size === 0);
  expect(await listRecords(landlord, 'fileChunks')).toEqual([]);
  expect(await listRecords(landlord, 'attachments')).toEqual([]);
};

test('deleting a record removes its files from the server and the device', async () => {
  await device.services.records.deleteRecord('expenses', expense);

  await expectNoFiles();
});

test('removing an attachment removes its file from the server and the device', async () => {
  await device.services.records.saveRecord('expenses', expense, {
    removed: device.books.attachments,
  });

  await expectNoFiles();
});

test('an expense that is moved to another house keeps its receipt', async () => {
  const houseId = landlord.books.houses[1].id;
  await device.services.records.saveRecord('expenses', { ...expense, houseId });
  await device.waitUntilSynced();

  const { books, services } = await openDevice(landlord);
  expect(books).toMatchObject({ expenses: [{ houseId }], attachments: [{ houseId }] });
  expect(await services.attachments.getBytes(books.attachments[0])).toEqual(draft.bytes);
});

test("the server accepts an attachment whose file is in the dev app's local store", async () => {
  const { functions } = device.adapters;
  device.adapters.mediaStore = registerLocalFiles(createMemoryDeviceFiles(), {
    functions,
    ports: PORTS,
  });
  await device.restartApp();

  await device.services.records.saveRecord('expenses', expense, { added: [buildDraft()] });
  await device.waitUntilSynced();

  expect(await listRecords(landlord, 'attachments')).toHaveLength(2);
  expect(await listRecords(landlord, 'fileChunks')).toHaveLength(1);
});

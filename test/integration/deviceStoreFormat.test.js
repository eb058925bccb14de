// The fixture is a device's storage as version 1.0.0 wrote it. Never regenerate it: migrate instead.
import fixture from '../fixtures/deviceStore/format-1.json';
import { closeDevices, openDevice } from '../support/device.js';
import {
  createMemoryConnectivity,
  createMemoryDeviceFiles,
  createMemoryKeyValueStore,
} from '../support/doubles/memoryDevice.js';

let device;

beforeAll(async () => {
  const connectivity = createMemoryConnectivity();
  connectivity.setOnline(false);
  const files = fixture.files.map(([name, base64]) => [
    name,
    new Uint8Array(Buffer.from(base64, 'base64')),
  ]);
  device = await openDevice(fixture, {
    connectivity,
    keyValueStore: createMemoryKeyValueStore(fixture.values),
    deviceFiles: createMemoryDeviceFiles(files),
  });
});

afterAll(closeDevices);

test('the cache opens without a connection', () => {
  expect(device.books).toMatchObject({
    profile: { name: 'Kari Nordmann' },
    houses: [{ name: 'Storgata 1' }],
    contracts: [{ status: 'signed', monthlyRent: 10_000_00 }],
  });
});

test('the queued create, edit and delete are applied', () => {
  expect(
    device.books.expenses
      .map(({ supplier, amount, syncState }) => [supplier, amount, syncState])
      .sort(),
  ).toEqual([
    ['Created', 400_00, 'pending'],
    ['Edited', 250_00, 'pending'],
    ['Synced', 100_00, undefined],
  ]);
  expect(device.syncStatus).toMatchObject({ pendingCount: 4, failedEntries: [] });
});

test('the queued receipt opens', async () => {
  const bytes = await device.services.attachments.getBytes(device.books.attachments[0]);

  expect(Buffer.from(bytes).toString()).toBe('%PDF-1.7 receipt');
});

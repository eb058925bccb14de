import { buildBooks, buildHouse, buildRecurringRule, createId } from '../support/books.js';
import { buildDraft, closeDevices, openDevice } from '../support/device.js';
import { createLandlord, listRecords, waitUntil } from '../support/emulator.js';

let landlord;
let otherHouseId;
let rule;
let phone;

const generateExpenses = async () => {
  phone.setOnline(true);
  await phone.waitUntilSynced();
  await phone.services.server.call('generateRecurringExpenses', {}, ['expenses', 'recurringRules']);
};

const listStoredDates = async () =>
  (await listRecords(landlord, 'expenses')).map(({ date }) => date).sort();

const listReceiptOwners = () =>
  phone.books.attachments.map(({ ownerId }) =>
    phone.books.expenses.find(({ id }) => id === ownerId),
  );

const saveStartDate = (startDate) => phone.services.recurring.updateRule({ ...rule, startDate });

const findFailedEntry = (collection) =>
  phone.syncStatus.failedEntries.find((entry) => entry.collection === collection);

beforeEach(async () => {
  const houses = [buildHouse(), buildHouse({ id: createId(), name: 'Hytta' })];
  landlord = await createLandlord(buildBooks({ houses }));
  otherHouseId = landlord.books.houses[1].id;
  rule = buildRecurringRule({
    houseId: landlord.houseId,
    startDate: '2026-01-01',
    endDate: '2026-02-20',
  });
  phone = await openDevice(landlord);
  phone.setOnline(false);
  await phone.services.recurring.createRule(rule, { added: [buildDraft()] });
});

afterEach(closeDevices);

describe('a start date that is edited before the server has generated', () => {
  test('gives one expense a month', async () => {
    await saveStartDate('2026-01-05');
    await generateExpenses();

    expect(await listStoredDates()).toEqual(['2026-01-05', '2026-02-05']);
  });

  test('keeps the receipt on the first expense', async () => {
    await saveStartDate('2026-01-05');
    await generateExpenses();

    expect(listReceiptOwners()).toMatchObject([{ date: '2026-01-05' }]);
  });

  test('can be changed back', async () => {
    await saveStartDate('2026-01-05');
    await saveStartDate('2026-01-01');
    await generateExpenses();

    expect(await listStoredDates()).toEqual(['2026-01-01', '2026-02-01']);
    expect(phone.syncStatus.failedEntries).toEqual([]);
  });
});

describe('a new rule whose house another device has deleted', () => {
  beforeEach(async () => {
    const laptop = await openDevice(landlord);
    await laptop.services.houses.deleteHouse(landlord.houseId);
    phone.setOnline(true);
    await waitUntil(() => phone.syncStatus.failedEntries.length === 2);
  });

  test.each([
    ['recurringRules', 'expenses'],
    ['expenses', 'recurringRules'],
  ])('gives one first expense when %s is moved before %s', async (first, second) => {
    for (const collection of [first, second]) {
      const entry = findFailedEntry(collection);
      if (entry) await phone.services.failedEntries.moveEntry(entry, otherHouseId);
    }
    await generateExpenses();

    expect(await listStoredDates()).toEqual(['2026-01-01', '2026-02-01']);
    expect(listReceiptOwners()).toMatchObject([{ date: '2026-01-01', houseId: otherHouseId }]);
  });
});

test('an edit of a rule that another device has deleted cannot be moved', async () => {
  await generateExpenses();
  const laptop = await openDevice(landlord);
  phone.setOnline(false);
  await phone.services.recurring.updateRule({ ...rule, endDate: '2026-02-25' });
  await laptop.services.recurring.deleteRule(rule, []);
  await laptop.waitUntilSynced();
  phone.setOnline(true);
  const [entry] = await phone.waitForFailedEntries();

  expect(phone.services.failedEntries.canMoveEntry(entry)).toBe(false);
});

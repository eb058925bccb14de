// Two devices change the same books while connections drop, responses get lost and apps are killed.
// Each edit appends a unique token to the supplier, so a lost or overwritten edit is detectable.
import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';

import { sortBy } from '../../domain/sortBy.js';
import { buildExpense } from '../support/books.js';
import { buildDraft, closeDevices, openDevice } from '../support/device.js';
import { createLandlord, listRecords, waitUntil } from '../support/emulator.js';

const SEED = Number(process.env.LEIEBOK_FAULT_SEED ?? 2026);
const STEP_COUNT = 420;
const TIMEOUT_MS = 300_000;

const history = { operationCount: 0, edits: [], deletions: [], receipts: [] };

const saveExpense = async (device, expense, added = []) => {
  const token = `#${history.operationCount}`;
  await device.services.records.saveRecord(
    'expenses',
    { ...expense, supplier: `${expense.supplier} ${token}` },
    { added },
  );
  history.operationCount += 1;
  history.edits.push({ id: expense.id, token });
  history.receipts.push(...added.map((draft) => ({ ...draft, ownerId: expense.id })));
};

const createExpense = (device) =>
  buildExpense({ houseId: device.books.houses[0].id, supplier: 'Shop' });

const ACTIONS = {
  create: (device) => saveExpense(device, createExpense(device)),
  edit: (device, expense) => saveExpense(device, expense ?? createExpense(device)),
  attach: (device, expense) =>
    saveExpense(device, expense ?? createExpense(device), [buildDraft()]),
  delete: async (device, expense) => {
    if (!expense) return;
    await device.services.records.deleteRecord('expenses', expense);
    history.operationCount += 1;
    history.deletions.push({ ...expense, device });
  },
  toggleConnection: (device) => device.setOnline(!device.adapters.connectivity.isOnline),
  loseResponses: (device) => {
    let remainingCount = 3;
    device.shouldLoseResponse = () => remainingCount-- > 0;
  },
  restart: (device) => device.restartApp(),
};

const WEIGHT_BY_ACTION = {
  create: 4,
  edit: 5,
  attach: 2,
  delete: 2,
  toggleConnection: 2,
  loseResponses: 2,
  restart: 2,
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(WEIGHT_BY_ACTION).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  deviceIndex: fc.nat(1),
  recordIndex: fc.nat(1000),
  delayMs: fc.nat(60),
});

let landlord;
let devices;
let storedExpenses;

const listEntries = (device) => device.services.sync.getEngine().outbox.getEntries();

const isSettled = (device) => {
  const failedIds = device.syncStatus.failedEntries
    .filter(({ failureCode }) => failureCode === 'deletedElsewhere')
    .map(({ id }) => id);
  return listEntries(device).every(
    (entry) => entry.failureCode || failedIds.includes(entry.fields?.ownerId),
  );
};

beforeAll(async () => {
  landlord = await createLandlord();
  devices = await Promise.all([openDevice(landlord), openDevice(landlord)]);

  for (const step of fc.sample(stepArbitrary, {
    seed: SEED,
    numRuns: STEP_COUNT,
    unbiased: true,
  })) {
    const device = devices[step.deviceIndex];
    const expenses = sortBy(device.books.expenses, 'supplier');
    await ACTIONS[step.action](device, expenses[step.recordIndex % expenses.length]);
    await sleep(step.delayMs);
  }

  for (const device of devices) {
    device.shouldLoseResponse = () => false;
    device.setOnline(true);
    await device.restartApp();
  }
  await waitUntil(() => devices.every(isSettled), {
    timeoutMs: TIMEOUT_MS / 2,
    description: 'both outboxes to settle',
  });
  await Promise.all(devices.map((device) => device.services.sync.refresh()));
  storedExpenses = await listRecords(landlord, 'expenses');
}, TIMEOUT_MS);

afterAll(closeDevices);

test('the run has at least 200 operations', () => {
  expect(history.operationCount).toBeGreaterThanOrEqual(200);
});

test(
  'both devices show the server’s records',
  async () => {
    const summarizeExpenses = (expenses) =>
      expenses.map(({ id, supplier }) => `${id} ${supplier}`).sort();
    const expected = summarizeExpenses(storedExpenses);
    // A write that commits behind a cursor arrives with the next verification read.
    await waitUntil(
      () =>
        devices.every(({ books }) => summarizeExpenses(books.expenses).join() === expected.join()),
      { timeoutMs: 90_000 },
    );

    expect(devices.map(({ books }) => summarizeExpenses(books.expenses))).toEqual([
      expected,
      expected,
    ]);
  },
  TIMEOUT_MS,
);

test('every entry that was not sent is a conflict that the user can resolve', () => {
  const failureCodes = devices.flatMap(({ syncStatus }) =>
    syncStatus.failedEntries.map(({ failureCode }) => failureCode),
  );

  expect(
    failureCodes.filter((code) => !['changedElsewhere', 'deletedElsewhere'].includes(code)),
  ).toEqual([]);
});

test('every edit is stored, held in a conflict, or deleted by a user who had seen it', () => {
  const heldRecords = devices.flatMap(listEntries).map(({ id, fields }) => ({ id, ...fields }));
  const versions = [...storedExpenses, ...heldRecords, ...history.deletions];
  const isAccountedFor = ({ id, token }) =>
    versions.some((version) => version.id === id && version.supplier?.split(' ').includes(token));

  expect(history.edits.filter((edit) => !isAccountedFor(edit))).toEqual([]);
});

test('no edit is stored twice', () => {
  const tokens = storedExpenses.flatMap(({ supplier }) => supplier.match(/#\d+/g));

  expect(new Set(tokens).size).toBe(tokens.length);
});

test('a deleted record stays deleted, unless its device reports the conflict', () => {
  const isStored = ({ id }) => storedExpenses.some((expense) => expense.id === id);
  const isReported = ({ id, device }) =>
    device.syncStatus.failedEntries.some((entry) => entry.id === id && entry.fields === null);

  expect(
    history.deletions
      .filter((deletion) => isStored(deletion) && !isReported(deletion))
      .map(({ id }) => id),
  ).toEqual([]);
});

test.each([0, 1])(
  'device %i opens every receipt of a stored record, byte for byte',
  async (deviceIndex) => {
    const { books, services } = devices[deviceIndex];
    const expected = sortBy(
      history.receipts.filter(({ ownerId }) => storedExpenses.some(({ id }) => id === ownerId)),
      'id',
    );
    const attachments = sortBy(books.attachments, 'id');

    expect(attachments.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
    expect(await Promise.all(attachments.map(services.attachments.getBytes))).toEqual(
      expected.map(({ bytes }) => bytes),
    );
  },
);

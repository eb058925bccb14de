import { createInstance, deriveInstanceId } from '../../domain/recurring.js';
import { buildBooks, buildRecurringRule } from '../support/books.js';
import {
  callAs,
  createLandlord,
  listRecords,
  readDocument,
  seedRecords,
  waitUntil,
} from '../support/emulator.js';
import { createServer } from './support/inProcess.js';
import { createList, tombstoneRecord, updateDocument } from './support/records.js';

const createLandlordWithRule = async (fields) => {
  const landlord = await createLandlord(
    buildBooks({ recurringRules: [buildRecurringRule(fields)] }),
  );
  return { ...landlord, ruleId: landlord.books.recurringRules[0].id };
};

const generateAt = (now, landlord) =>
  createServer({ now }).callAs(landlord, 'generateRecurringExpenses');

const runDailyJobAt = (now) => createServer({ now }).runSchedule('generateRecurringExpensesDaily');

const listExpenseValues = async (landlord, field = 'date') =>
  (await listRecords(landlord, 'expenses')).map((expense) => expense[field]).sort();

describe('generateRecurringExpenses', () => {
  test('creates each instance up to today and advances the rule', async () => {
    const landlord = await createLandlordWithRule({ startDate: '2026-01-31' });
    await generateAt('2026-04-29T12:00Z', landlord);

    expect(await listExpenseValues(landlord)).toEqual(['2026-01-31', '2026-02-28', '2026-03-31']);
    expect(await readDocument('recurringRules', landlord.ruleId)).toMatchObject({
      lastGenerated: '2026-03-31',
      nextDueDate: '2026-04-30',
      revision: 1,
    });
  });

  test('uses the day in Oslo', async () => {
    const landlord = await createLandlordWithRule({ startDate: '2027-01-01' });
    await generateAt('2026-12-31T23:30Z', landlord);
    expect(await listExpenseValues(landlord)).toEqual(['2027-01-01']);
  });

  test('generates ten years of a weekly rule and stops at its end date', async () => {
    const landlord = await createLandlordWithRule({
      frequency: 'weekly',
      startDate: '2010-01-01',
      endDate: '2019-12-31',
    });
    expect(await callAs(landlord, 'generateRecurringExpenses')).toEqual({
      createdCount: 522,
      failedRuleCount: 0,
    });
  });

  test('keeps the first instance as the app wrote it', async () => {
    const rule = buildRecurringRule();
    const firstInstance = { ...createInstance(rule, '2026-01-01'), amount: 123_00 };
    const landlord = await createLandlord(
      buildBooks({ recurringRules: [rule], expenses: [firstInstance] }),
    );
    await generateAt('2026-02-01T12:00Z', landlord);
    expect(await listExpenseValues(landlord, 'amount')).toEqual([123_00, 500_00]);
  });

  test('a deleted instance stays deleted, even if its date is due again', async () => {
    const landlord = await createLandlordWithRule();
    await generateAt('2026-02-01T12:00Z', landlord);
    await tombstoneRecord('expenses', deriveInstanceId(landlord.ruleId, '2026-02-01'));
    await updateDocument('recurringRules', landlord.ruleId, { lastGenerated: '2026-01-01' });

    await generateAt('2026-03-01T12:00Z', landlord);
    expect(await listExpenseValues(landlord)).toEqual(['2026-01-01', '2026-03-01']);
  });

  test('a changed rule applies only to later instances', async () => {
    const landlord = await createLandlordWithRule();
    await generateAt('2026-01-01T12:00Z', landlord);
    await updateDocument('recurringRules', landlord.ruleId, { 'template.amount': 600_00 });
    await generateAt('2026-02-01T12:00Z', landlord);
    expect(await listExpenseValues(landlord, 'amount')).toEqual([500_00, 600_00]);
  });

  test('skips a deleted rule', async () => {
    const landlord = await createLandlordWithRule();
    await tombstoneRecord('recurringRules', landlord.ruleId);
    expect(await generateAt('2026-06-01T12:00Z', landlord)).toEqual({
      createdCount: 0,
      failedRuleCount: 0,
    });
  });

  test("leaves another user's rules alone", async () => {
    const otherLandlord = await createLandlordWithRule();
    await generateAt('2026-06-01T12:00Z', await createLandlord());
    expect(await listExpenseValues(otherLandlord)).toEqual([]);
  });
});

describe('the daily job', () => {
  test('racing with two devices creates each instance once', async () => {
    const now = '1990-03-01T12:00Z';
    const landlord = await createLandlordWithRule({
      startDate: '1990-01-01',
      endDate: '1990-03-31',
    });
    await Promise.all([runDailyJobAt(now), generateAt(now, landlord), generateAt(now, landlord)]);
    expect(await listExpenseValues(landlord)).toEqual(['1990-01-01', '1990-02-01', '1990-03-01']);
  });

  test('handles more due rules than one page holds', async () => {
    const recurringRules = createList(45, () =>
      buildRecurringRule({ startDate: '1990-01-01', endDate: '1990-01-02' }),
    );
    const landlord = await createLandlord(buildBooks({ recurringRules }));
    await runDailyJobAt('1990-01-01T12:00Z');
    expect(await listRecords(landlord, 'expenses')).toHaveLength(45);
  });

  test('an invalid rule stops no other', async () => {
    const invalidRuleOwner = await createLandlordWithRule({
      startDate: '1989-12-01',
      template: null,
    });
    const landlord = await createLandlordWithRule({ startDate: '1990-01-01' });
    await runDailyJobAt('1990-01-01T12:00Z');

    expect(await listExpenseValues(invalidRuleOwner)).toEqual([]);
    expect(await listExpenseValues(landlord)).toEqual(['1990-01-01']);
    await tombstoneRecord('recurringRules', invalidRuleOwner.ruleId);
  });
});

describe('nextDueDate', () => {
  const waitForChange = ({ ruleId }, previousDueDate) =>
    waitUntil(async () => {
      const rule = await readDocument('recurringRules', ruleId);
      return rule.nextDueDate !== previousDueDate && rule;
    });

  test('is set for a new rule, without a new revision', async () => {
    const { userId, houseId } = await createLandlord();
    const rule = buildRecurringRule({ houseId, nextDueDate: undefined });
    await seedRecords(userId, 'recurringRules', [rule]);
    expect(await waitForChange({ ruleId: rule.id }, undefined)).toMatchObject({
      nextDueDate: '2026-01-01',
      revision: 1,
    });
  });

  test('is set again when a finished rule is extended', async () => {
    const landlord = await createLandlordWithRule({
      endDate: '2026-02-15',
      lastGenerated: '2026-02-01',
    });
    await updateDocument('recurringRules', landlord.ruleId, { endDate: '2026-12-31' });
    expect((await waitForChange(landlord, null)).nextDueDate).toBe('2026-03-01');
  });
});

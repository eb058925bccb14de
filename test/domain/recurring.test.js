/** @jest-environment ./test/support/timeZoneEnvironment.cjs */
import {
  createInstance,
  deriveInstanceId,
  getNextDueDate,
  listDueDates,
} from '../../domain/recurring.js';
import { buildRecurringRule, HOUSE_ID } from '../support/books.js';
import { describeInTimeZones } from '../support/timeZones.js';

describeInTimeZones('recurring dates', () => {
  test.each([
    ['monthly', '2026-10-07', '2027-01-07', ['2026-11-07', '2026-12-07', '2027-01-07']],
    ['monthly', '2026-01-31', '2026-04-29', ['2026-02-28', '2026-03-31']],
    ['weekly', '2026-03-22', '2026-04-05', ['2026-03-29', '2026-04-05']],
    ['weekly', '2026-08-30', '2026-09-13', ['2026-09-06', '2026-09-13']],
    ['quarterly', '2025-11-30', '2026-06-01', ['2026-02-28', '2026-05-30']],
    [
      'yearly',
      '2024-02-29',
      '2028-02-29',
      ['2025-02-28', '2026-02-28', '2027-02-28', '2028-02-29'],
    ],
  ])('%s from %s through %s', (frequency, startDate, today, laterDates) => {
    expect(listDueDates(buildRecurringRule({ frequency, startDate }), today)).toEqual([
      startDate,
      ...laterDates,
    ]);
  });

  test('nothing is due before the start date', () => {
    expect(listDueDates(buildRecurringRule(), '2025-12-31')).toEqual([]);
  });

  test('the end date is the last day that can be due', () => {
    const rule = buildRecurringRule({ endDate: '2026-02-01' });
    expect(listDueDates(rule, '2026-12-31')).toEqual(['2026-01-01', '2026-02-01']);
  });

  test('the date after lastGenerated is counted from the start date', () => {
    const rule = buildRecurringRule({ startDate: '1990-01-31', lastGenerated: '2026-02-28' });
    expect(getNextDueDate(rule)).toBe('2026-03-31');
  });
});

test('maxCount limits the due dates to the oldest', () => {
  expect(listDueDates(buildRecurringRule(), '2026-12-31', 2)).toEqual(['2026-01-01', '2026-02-01']);
});

test('an instance copies the template and refers to its rule', () => {
  const rule = buildRecurringRule();
  expect(createInstance(rule, '2026-02-01')).toEqual({
    id: deriveInstanceId(rule.id, '2026-02-01'),
    houseId: HOUSE_ID,
    recurringRuleId: rule.id,
    category: 'electricity',
    supplier: 'Strøm AS',
    amount: 500_00,
    date: '2026-02-01',
  });
});

test.each([
  ['rule-2', '2026-02-01'],
  ['rule-1', '2026-03-01'],
])('the instance id of %s on %s is its own', (ruleId, day) => {
  expect(deriveInstanceId(ruleId, day)).not.toBe(deriveInstanceId('rule-1', '2026-02-01'));
});

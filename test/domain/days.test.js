/** @jest-environment ./test/support/timeZoneEnvironment.cjs */
import {
  addDays,
  addMonths,
  convertDateToDay,
  convertDayToDate,
  countDaysBetween,
  getLastDayOfMonth,
  getToday,
  isValidDay,
} from '../../domain/days.js';
import { describeInTimeZones } from '../support/timeZones.js';

const LOCAL_HOUR_AT_UTC_NOON = {
  'Europe/Oslo': 13,
  'Pacific/Kiritimati': 2,
  'Pacific/Pago_Pago': 1,
  'America/Santiago': 9,
};

describeInTimeZones('days', (timeZone) => {
  test('the process uses the time zone', () => {
    expect(new Date('2026-01-15T12:00Z').getHours()).toBe(LOCAL_HOUR_AT_UTC_NOON[timeZone]);
  });

  test.each([
    ['2026-12-31T22:59Z', '2026-12-31'],
    ['2026-12-31T23:00Z', '2027-01-01'],
    ['2026-12-31T23:30Z', '2027-01-01'],
    ['2026-06-30T21:59Z', '2026-06-30'],
    ['2026-06-30T22:00Z', '2026-07-01'],
  ])('today at %s is %s', (instant, expected) => {
    expect(getToday({ now: () => new Date(instant) })).toBe(expected);
  });

  test.each(['2026-01-01', '2026-12-31', '2028-02-29'])('%s is a valid day', (text) => {
    expect(isValidDay(text)).toBe(true);
  });

  test.each([
    '2026-02-29',
    '2026-04-31',
    '2026-13-01',
    '2026-00-10',
    '2026-1-1',
    '01.01.2026',
    '',
    null,
  ])('%p is not a valid day', (text) => {
    expect(isValidDay(text)).toBe(false);
  });

  test.each(['2026-01-01', '2026-03-29', '2026-09-06', '2026-12-31'])(
    '%s converts to a Date and back',
    (day) => {
      expect(convertDateToDay(convertDayToDate(day))).toBe(day);
    },
  );

  describe.each([
    ['2026-03-28', 2, '2026-03-30'],
    ['2026-09-05', 1, '2026-09-06'],
    ['2026-10-24', 2, '2026-10-26'],
    ['2027-01-01', -1, '2026-12-31'],
    ['2028-02-28', 2, '2028-03-01'],
  ])('%s plus %i days is %s', (startDay, dayCount, endDay) => {
    test('addDays', () => expect(addDays(startDay, dayCount)).toBe(endDay));
    test('countDaysBetween', () => expect(countDaysBetween(startDay, endDay)).toBe(dayCount));
  });

  test('addMonths clamps to the end of a shorter month', () => {
    expect(addMonths('2026-01-31', 1)).toBe('2026-02-28');
  });

  test.each([
    ['2026-02', '2026-02-28'],
    ['2028-02-10', '2028-02-29'],
    ['2026-12', '2026-12-31'],
  ])('the month of %s ends on %s', (dayOrMonth, expected) => {
    expect(getLastDayOfMonth(dayOrMonth)).toBe(expected);
  });
});

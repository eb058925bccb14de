/** @jest-environment ./test/support/timeZoneEnvironment.cjs */
import {
  formatAccountNumber,
  formatDay,
  formatInstant,
  formatLongDay,
  formatMoney,
  formatPercent,
} from '../../domain/format.js';
import { describeInTimeZones } from '../support/timeZones.js';

test.each([
  [12_345_50, 'nb', '12\u00a0345,50\u00a0kr'],
  [12_345_50, 'en', '12,345.50\u00a0kr'],
  [120_000_00, 'en', '120,000\u00a0kr'],
  [-5, 'nb', '\u22120,05\u00a0kr'],
  [0, 'nb', '0\u00a0kr'],
])('%i øre in %s is %s', (amount, language, expected) => {
  expect(formatMoney(amount, language)).toBe(expected);
});

test.each([
  [18.5, 'nb', '18,5\u00a0%'],
  [18.5, 'en', '18.5%'],
  [0.28 * 100, 'en', '28%'],
  [1e-7, 'en', '0.0000001%'],
])('%p percent in %s is %p', (percent, language, expected) => {
  expect(formatPercent(percent, language)).toBe(expected);
});

test('an account number is grouped 4-2-5', () => {
  expect(formatAccountNumber('86011117947')).toBe('8601 11 17947');
});

describeInTimeZones('dates', () => {
  test.each([
    ['nb', '05.01.2026'],
    ['en', '5 Jan 2026'],
  ])('a day in %s is %s', (language, expected) => {
    expect(formatDay('2026-01-05', language)).toBe(expected);
  });

  test.each([
    ['nb', '5. januar 2026'],
    ['en', '5 January 2026'],
  ])('a long day in %s is %s', (language, expected) => {
    expect(formatLongDay('2026-01-05', language)).toBe(expected);
  });

  test('an instant is shown in Oslo time', () => {
    expect(formatInstant('2026-12-31T23:30:00Z', 'nb')).toBe('01.01.2027 00:30');
  });
});

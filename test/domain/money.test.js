import {
  convertOreToWholeKroner,
  divideAmount,
  scaleAmount,
  sumAmounts,
} from '../../domain/money.js';

test.each([
  [1_49, 1],
  [1_50, 2],
  [-1_49, -1],
  [-1_50, -2],
  [-49, 0],
])('%i øre rounds to %i kroner', (amount, expected) => {
  expect(convertOreToWholeKroner(amount)).toBe(expected);
});

test('scaleAmount rounds a half that floating point puts just below it', () => {
  expect(scaleAmount(100, 0.145)).toBe(15);
});

test.each([
  [5, 2, 3],
  [4, 3, 1],
  [5, 3, 2],
])('divideAmount(%i, %i) is %i', (amount, divisor, expected) => {
  expect(divideAmount(amount, divisor)).toBe(expected);
});

test.each([19.99, NaN, undefined])('sumAmounts throws on the amount %p', (amount) => {
  expect(() => sumAmounts([{ amount }])).toThrow('amount must be an integer number of øre');
});

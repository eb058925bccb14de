import { parseAmount } from '../../domain/parseAmount.js';

test.each([
  ['3 000', 3_000_00],
  ['3.000', 3_000_00],
  ['kr 3 000,-', 3_000_00],
  ['3000,00', 3_000_00],
  ['3\u00a0000', 3_000_00],
  ['3\u202f000 kr', 3_000_00],
  [' Kr. 3000.- ', 3_000_00],
  ['NOK 3000', 3_000_00],
  ['3 000,- kroner', 3_000_00],
  ['19,99', 19_99],
  ['19.99', 19_99],
  ['110,7', 110_70],
  ['1.234,56', 1_234_56],
  ['1,234.56', 1_234_56],
  ['1,234,567', 1_234_567_00],
  ['0,01', 1],
  ['\u2212500', -500_00],
  ['-kr 500', -500_00],
  ['kr -500', -500_00],
  ['+500', 500_00],
  ['-0', 0],
])('%p is %i øre', (text, amount) => {
  expect(parseAmount(text)).toEqual({ amount });
});

test.each(['3,000', '123,456'])('%p is ambiguous', (text) => {
  expect(parseAmount(text)).toEqual({ errorCode: 'amountAmbiguous' });
});

test.each(['', 'kr', 'abc', '1e3', '0x10', '12 34', '1.2.3', '0.500', '1234,567', '€ 30', '--5'])(
  '%p is not an amount',
  (text) => {
    expect(parseAmount(text)).toEqual({ errorCode: 'amountInvalid' });
  },
);

test('an amount beyond the safe integer range is too large', () => {
  expect(parseAmount('9'.repeat(20))).toEqual({ errorCode: 'amountTooLarge' });
});

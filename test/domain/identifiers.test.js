import { isValidAccountNumber, isValidTaxId } from '../../domain/identifiers.js';

test.each(['10915596784', '50846202355', '02813299960'])('%s is a valid tax ID', (digits) => {
  expect(isValidTaxId(digits)).toBe(true);
});

test.each(['10915596785', '31829049859', '1091559678', '109155967840', '00000000000', ''])(
  '%p is not a valid tax ID',
  (digits) => {
    expect(isValidTaxId(digits)).toBe(false);
  },
);

test.each(['86011117947', '12345678903'])('%s is a valid account number', (digits) => {
  expect(isValidAccountNumber(digits)).toBe(true);
});

test.each(['12345678901', '12345678130', '00000000000', '8601111794', '860111179470'])(
  '%s is not a valid account number',
  (digits) => {
    expect(isValidAccountNumber(digits)).toBe(false);
  },
);

// Boundary values by collection and field path. The first allowed value of each field makes up the
// collection's largest record. A field is required unless its allowed values include undefined.
import { MAX_YEAR, MIN_YEAR } from '../../domain/days.js';
import { LANGUAGES } from '../../domain/format.js';
import { MAX_AMOUNT } from '../../domain/money.js';
import { FILE_MIME_TYPES, MAX_FILE_BYTES } from '../../domain/schemas/attachment.js';
import { INCLUDED_ITEMS, UPKEEP_OPTIONS } from '../../domain/schemas/contract.js';
import { EXPENSE_CATEGORIES } from '../../domain/schemas/expense.js';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../domain/schemas/fields.js';
import { HOUSE_USES, MAX_TAX_SETTINGS, UNIT_TYPES } from '../../domain/schemas/house.js';
import { FREQUENCIES } from '../../domain/schemas/recurringRule.js';
import { PAYMENT_KINDS } from '../../domain/schemas/tenancy.js';

const UUID = '3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b';

const defineText = (maxLength) => ({
  // 'ø' is 1 UTF-16 unit and 2 UTF-8 bytes; the emoji is 2 UTF-16 units and 1 code point.
  allowed: ['ø'.repeat(maxLength), '🏠'.repeat(maxLength / 2), 'x'],
  denied: ['ø'.repeat(maxLength + 1), '', ['x']],
});
const defineInteger = (min, max) => ({
  allowed: [max, min],
  denied: [max + 1, min - 1, min + 0.5],
});
const defineNumber = (max) => ({
  allowed: [max, 0, max / 3],
  denied: [max + 0.01, -0.01, NaN, '1'],
});
const defineEnum = (values) => ({ allowed: values, denied: [`${values[0]}_unknown`] });
const makeOptional = ({ allowed, denied }) => ({ allowed: [...allowed, undefined], denied });

const NAME = defineText(MAX_NAME_LENGTH);
const NOTE = makeOptional(defineText(MAX_NOTE_LENGTH));
const AMOUNT = defineInteger(1, MAX_AMOUNT);
const DEPOSIT = defineInteger(0, MAX_AMOUNT);
const YEAR = defineInteger(MIN_YEAR, MAX_YEAR);
const BOOLEAN = makeOptional({ allowed: [true, false], denied: ['true'] });
const ID = { allowed: [UUID, UUID.toUpperCase()], denied: [`${UUID}0`] };
const INSTANT = {
  allowed: ['2026-03-01T12:00:00.000Z', '2026-03-01T12:00Z'],
  denied: ['2026-03-01'],
};
const ACCOUNT_NUMBER = { allowed: ['12345678903'], denied: ['1234567890', 12345678903] };
const RECOVERY = { date: '2026-03-01', amount: 1 };
const PRICE_INDEX = { allowed: [1000, 1, 102.4], denied: [1000.1, 0.9, NaN, '100'] };
const DAY = {
  allowed: [`${MIN_YEAR}-01-01`, `${MAX_YEAR}-12-30`],
  denied: [`${MIN_YEAR - 1}-12-31`, '2026-02-29'],
};
const END_DAY = {
  allowed: [`${MAX_YEAR}-12-31`, `${MIN_YEAR}-01-02`],
  denied: [`${MAX_YEAR + 1}-01-01`, `${MIN_YEAR}-01-01`],
};
const IMPORT_FIELDS = {
  importId: makeOptional(ID),
  importKey: makeOptional({ allowed: ['k'.repeat(64), ''], denied: ['k'.repeat(65), ['k']] }),
};

const buildEmail = (length) => '@example.com'.padStart(length, 'a');

const TAX_SETTING = { fromYear: 2026, use: 'own_holiday_home', sharePercent: 50 };

const buildTaxSettings = (length, invalidIndex) =>
  Array.from({ length }, (_, index) => ({
    ...TAX_SETTING,
    fromYear: index === invalidIndex ? 0 : 2000 + index,
  }));

const listTaxSettingVariants = (outcome) => [
  ...YEAR[outcome].map((fromYear) => [{ ...TAX_SETTING, fromYear }]),
  ...defineEnum(HOUSE_USES)[outcome].map((use) => [{ ...TAX_SETTING, use }]),
  ...defineNumber(100)[outcome].map((sharePercent) => [{ ...TAX_SETTING, sharePercent }]),
];

const TAX_SETTINGS = {
  allowed: [buildTaxSettings(MAX_TAX_SETTINGS), [], ...listTaxSettingVariants('allowed')],
  denied: [
    buildTaxSettings(MAX_TAX_SETTINGS + 1),
    [{ ...TAX_SETTING, role: 'admin' }],
    {},
    ...listTaxSettingVariants('denied'),
    ...Array.from({ length: MAX_TAX_SETTINGS }, (_, index) => buildTaxSettings(index + 1, index)),
  ],
};

export const FIELD_CASES = {
  profiles: {
    name: NAME,
    taxId: makeOptional({ allowed: ['10915596784'], denied: ['1091559678', 10915596784] }),
    taxRate: defineNumber(1),
  },
  houses: {
    name: defineText(60),
    address: { allowed: ['ø'.repeat(200), ''], denied: ['ø'.repeat(201), null] },
    unitType: defineEnum(UNIT_TYPES),
    note: NOTE,
    taxSettings: makeOptional(TAX_SETTINGS),
    decliningFromYear: makeOptional(YEAR),
  },
  contracts: {
    tenantName: NAME,
    tenantEmail: {
      allowed: [buildEmail(254), "o'neil+leie_1@mail.example-2.no"],
      denied: [buildEmail(255), 'ola'],
    },
    startDate: DAY,
    endDate: { ...END_DAY, allowed: [...END_DAY.allowed, null] },
    monthlyRent: AMOUNT,
    deposit: DEPOSIT,
    // A cash deposit has no depositAccount.
    depositType: { allowed: ['account'], denied: ['cash', 'unknown'] },
    depositAccount: ACCOUNT_NUMBER,
    dueDay: makeOptional(defineInteger(1, 28)),
    status: defineEnum(['draft']),
    createdAt: makeOptional(INSTANT),
    'terms.language': makeOptional(defineEnum(LANGUAGES)),
    'terms.canEndEarly': BOOLEAN,
    'terms.noticeMonths': makeOptional(defineInteger(1, 12)),
    'terms.shortTermReason': NOTE,
    'terms.landlordLivesInHouse': BOOLEAN,
    'terms.homeDescription': NOTE,
    'terms.rentAccount': makeOptional(ACCOUNT_NUMBER),
    'terms.included': makeOptional({
      allowed: [INCLUDED_ITEMS, [], ['tv', 'tv']],
      denied: [[...INCLUDED_ITEMS, 'tv'], ['unknown'], 'tv'],
    }),
    'terms.hasIndexRises': BOOLEAN,
    'terms.upkeep': makeOptional(defineEnum(UPKEEP_OPTIONS)),
    'terms.ownTerms': makeOptional(defineText(5000)),
    'terms.landlordAddress': makeOptional(defineText(200)),
    'terms.landlordPhone': makeOptional(defineText(30)),
    'terms.role': { allowed: [undefined], denied: ['admin'] },
  },
  shortTermRentals: {
    guestName: NAME,
    startDate: DAY,
    endDate: END_DAY,
    totalPrice: AMOUNT,
    // A stay with a totalPrice has no monthlyRent.
    monthlyRent: { allowed: [undefined], denied: [1_00] },
    deposit: DEPOSIT,
    ...IMPORT_FIELDS,
  },
  expenses: {
    category: defineEnum(EXPENSE_CATEGORIES),
    supplier: NAME,
    amount: AMOUNT,
    date: {
      allowed: [
        ...DAY.allowed,
        '1972-02-29',
        '2000-02-29',
        '2028-02-29',
        '2026-02-28',
        '2026-04-30',
      ],
      denied: [...DAY.denied, '2030-02-29', '2028-02-30', '2026-04-31', '2026-13-01', '2026-1-1'],
    },
    recurringRuleId: makeOptional(ID),
    ...IMPORT_FIELDS,
  },
  recurringRules: {
    'template.category': defineEnum(EXPENSE_CATEGORIES),
    'template.supplier': NAME,
    'template.amount': AMOUNT,
    'template.role': { allowed: [undefined], denied: ['admin'] },
    frequency: defineEnum(FREQUENCIES),
    startDate: DAY,
    endDate: makeOptional(END_DAY),
  },
  depreciationItems: {
    name: NAME,
    cost: AMOUNT,
    purchaseDate: DAY,
    lifetimeYears: defineInteger(1, 30),
  },
  tenancyChanges: {
    contractId: ID,
    date: DAY,
    // The other kinds have no monthlyRent.
    kind: { allowed: ['rent'], denied: ['end', 'settlement', 'unknown'] },
    monthlyRent: AMOUNT,
    'indexRise.oldIndex': PRICE_INDEX,
    'indexRise.newIndex': PRICE_INDEX,
    'indexRise.noticeDate': DAY,
    'indexRise.role': { allowed: [undefined], denied: ['admin'] },
    createdAt: makeOptional(INSTANT),
  },
  payments: {
    contractId: ID,
    date: DAY,
    kind: defineEnum(PAYMENT_KINDS),
    recoveredWriteOffs: makeOptional({
      allowed: [Array(120).fill(RECOVERY)],
      denied: [Array(121).fill(RECOVERY), RECOVERY],
    }),
    amount: AMOUNT,
    ...IMPORT_FIELDS,
  },
  otherIncomes: { text: NAME, date: DAY, amount: AMOUNT, ...IMPORT_FIELDS },
  attachments: {
    kind: defineEnum(['receipt', 'photo', 'scan']),
    name: NAME,
    mime: defineEnum(FILE_MIME_TYPES),
    sizeBytes: defineInteger(1, MAX_FILE_BYTES),
    createdAt: INSTANT,
  },
};

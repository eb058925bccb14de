// Asserts that RECORD_SCHEMAS and the rules agree. Each case varies one field of the largest valid
// record, so the allowed writes also prove that the rules stay within 1,000 expressions.
import { inspect } from 'node:util';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { RECORD_SCHEMAS } from '../../domain/schemas/recordSchemas.js';
import { createId } from '../support/books.js';
import { setUpRulesEnvironment } from './environment.js';
import { FIELD_CASES } from './fieldCases.js';
import { EDITABLE_COLLECTIONS, prepareSave, seedRecord } from './records.js';
import { buildUpdate, commitAsOwner } from './writes.js';

setUpRulesEnvironment();

const setField = (fields, path, value) => {
  const [key, nestedKey] = path.split('.');
  return { ...fields, [key]: nestedKey ? { ...fields[key], [nestedKey]: value } : value };
};

const buildLargestFields = (collection) =>
  Object.entries(FIELD_CASES[collection]).reduce(
    (fields, [path, { allowed }]) => setField(fields, path, allowed[0]),
    {},
  );

const omitMetadata = ({ authUserId, revision, operationIds, updatedAt, ...fields }) => fields;

// The app stores a schema's output, so fields are valid only if parsing returns them unchanged.
const assertAllowed = async (collection, fields) => {
  const write = await prepareSave(collection, fields);
  const storedFields = omitMetadata(write.data);
  expect(RECORD_SCHEMAS[collection].parse(storedFields)).toEqual(storedFields);
  await assertSucceeds(commitAsOwner(write));
};

const assertDenied = async (collection, fields) => {
  const write = await prepareSave(collection, fields);
  const storedFields = omitMetadata(write.data);
  expect(RECORD_SCHEMAS[collection].safeParse(storedFields).data).not.toEqual(storedFields);
  await assertFails(commitAsOwner(write));
};

const LABEL_OPTIONS = { maxStringLength: 24, maxArrayLength: 1, breakLength: Infinity };

const labelValues = (values) => values.map((value) => [inspect(value, LABEL_OPTIONS), value]);

describe.each(Object.keys(RECORD_SCHEMAS))('%s', (collection) => {
  const largestFields = buildLargestFields(collection);

  describe.each(Object.entries(FIELD_CASES[collection]))('%s', (path, { allowed, denied }) => {
    const deniedValues = allowed.includes(undefined) ? denied : [...denied, undefined];

    test.each(labelValues(allowed))('allows %s', (_label, value) =>
      assertAllowed(collection, setField(largestFields, path, value)),
    );

    test.each(labelValues(deniedValues))('denies %s', (_label, value) =>
      assertDenied(collection, setField(largestFields, path, value)),
    );
  });
});

test.each(EDITABLE_COLLECTIONS)('the largest record in %s can be updated', async (collection) => {
  const record = await seedRecord(collection, buildLargestFields(collection));
  await assertSucceeds(commitAsOwner(buildUpdate(collection, record)));
});

test('depositType account needs a depositAccount only for a deposit above 0', async () => {
  await assertDenied('contracts', { depositType: 'account', deposit: 1 });
  await assertAllowed('contracts', { depositType: 'account', deposit: 0 });
});

test('a stay can have a positive monthlyRent in place of a totalPrice', async () => {
  await assertDenied('shortTermRentals', { monthlyRent: 0 });
  await assertAllowed('shortTermRentals', { monthlyRent: 1 });
});

test('a tenancy change without monthlyRent has kind end', async () => {
  await assertDenied('tenancyChanges', { kind: 'unknown', monthlyRent: undefined });
  await assertAllowed('tenancyChanges', { kind: 'end', monthlyRent: undefined });
});

test('only an end change can have a null date', async () => {
  await assertDenied('tenancyChanges', { date: null });
  await assertAllowed('tenancyChanges', { kind: 'end', monthlyRent: undefined, date: null });
});

describe('a deposit settlement', () => {
  const settlement = { kind: 'settlement', monthlyRent: undefined, arrears: 0, damage: 0 };

  test.each([{}, { arrears: 12_360_00, damage: 2_500_00, damageNote: 'Door' }])(
    'allows %j',
    (fields) => assertAllowed('tenancyChanges', { ...settlement, ...fields }),
  );

  test.each([{ arrears: -1 }, { damage: 0.5 }, { damageNote: '' }, { date: null }, { role: 'x' }])(
    'denies %j',
    (fields) => assertDenied('tenancyChanges', { ...settlement, ...fields }),
  );
});

test('a record id is a UUID', async () => {
  await assertFails(commitAsOwner(await prepareSave('expenses', { id: 'first' })));
  await assertSucceeds(commitAsOwner(await prepareSave('expenses', { id: createId() })));
});

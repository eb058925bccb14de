import {
  createEndChangeSchema,
  createIndexRiseSchema,
  createPaymentSchema,
  createRentChangeSchema,
  createSettlementSchema,
} from '../../../domain/tenancy/formSchemas.js';
import { getBaseRent } from '../../../domain/tenancy/indexRise.js';
import { getTenancyTerms } from '../../../domain/tenancy/terms.js';
import { buildBooks, buildContract, buildPayment, buildSettlement } from '../../support/books.js';

const TODAY = '2026-03-10';

const contract = buildContract({ endDate: '2028-12-31' });
const terms = getTenancyTerms(contract, []);

const getFieldErrors = (schema, values) => {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
};

test.each([
  ['2025-12-31', { date: 'beforeTenancy' }],
  ['2026-01-01', {}],
  ['2028-12-31', {}],
  ['2029-01-01', { date: 'afterTenancy' }],
  ['', { date: 'required' }],
])('a rent change from "%s" has errors %j', (date, expected) => {
  const values = { date, monthlyRent: 11_000_00 };
  expect(getFieldErrors(createRentChangeSchema(terms), values)).toEqual(expected);
});

describe('an end change', () => {
  test.each([
    ['2025-12-31', {}, { date: 'beforeTenancy' }],
    ['2026-01-01', {}, {}],
    ['', {}, { date: 'required' }],
    ['2028-12-31', { mustExtend: true }, { date: 'notAfterCurrentEnd' }],
    ['2029-01-01', { mustExtend: true }, {}],
  ])('to "%s" with %j has errors %j', (date, options, expected) => {
    expect(getFieldErrors(createEndChangeSchema(terms, options), { date })).toEqual(expected);
  });

  test('with isOpenEnded has a null date', () => {
    const schema = createEndChangeSchema(terms, { mustExtend: true });
    expect(schema.parse({ date: '2020-01-01', isOpenEnded: true })).toEqual({ date: null });
  });
});

describe('an index rise', () => {
  const schema = createIndexRiseSchema(terms, getBaseRent(terms));
  const indexRise = { oldIndex: 100, newIndex: 103, noticeDate: '2026-12-01' };
  const values = { ...indexRise, monthlyRent: '', date: '2027-01-01' };

  test('with a blank rent takes the highest lawful rent', () => {
    expect(schema.parse(values)).toEqual({ date: '2027-01-01', monthlyRent: 10_300_00, indexRise });
  });

  test.each([
    [{ monthlyRent: 10_300_00 }, {}],
    [{ monthlyRent: 10_300_01 }, { monthlyRent: 'aboveMaxRent' }],
    [{ monthlyRent: 10_000_00 }, { monthlyRent: 'notARise' }],
    [{ newIndex: 100 }, { newIndex: 'indexNotRisen' }],
    [{ oldIndex: 0 }, { oldIndex: 'priceIndexInvalid' }],
    [{ oldIndex: '' }, { oldIndex: 'required' }],
    [{ date: '2026-12-31', noticeDate: '2026-06-01' }, { date: 'riseTooEarly' }],
    [{ noticeDate: '2026-12-02' }, { date: 'riseTooEarly' }],
    [{ date: '2029-01-01' }, { date: 'afterTenancy' }],
  ])('with %j has errors %j', (fields, expected) => {
    expect(getFieldErrors(schema, { ...values, ...fields })).toEqual(expected);
  });
});

describe('with 20,000 kr owed after a payment on 5 March', () => {
  const payment = buildPayment(contract, { date: '2026-03-05' });
  const books = buildBooks({ payments: [payment] });

  test.each([
    ['payment', 50_000_00, TODAY, {}],
    ['payment', 10_000_00, '2026-03-11', { date: 'dayInFuture' }],
    ['write_off', 20_000_00, TODAY, {}],
    ['write_off', 20_000_01, TODAY, { amount: 'writeOffAboveOwed' }],
    ['write_off', 20_000_00, '2026-01-31', { amount: 'writeOffAboveOwed' }],
    ['write_off', 30_000_00, '2026-03-04', { amount: 'writeOffAboveOwed' }],
  ])('a %s of %i øre on %s has errors %j', (kind, amount, date, expected) => {
    const schema = createPaymentSchema(contract, books, TODAY);
    expect(getFieldErrors(schema, { kind, amount, date })).toEqual(expected);
  });

  test('the edited payment does not count against its own write-off', () => {
    const schema = createPaymentSchema(contract, books, TODAY, payment.id);
    const values = { kind: 'write_off', amount: 30_000_00, date: TODAY };
    expect(getFieldErrors(schema, values)).toEqual({});
  });

  test.each([
    [{ arrears: '', damage: '', damageNote: '' }, {}],
    [{ arrears: 20_000_00 }, {}],
    [{ arrears: 20_000_01 }, { arrears: 'arrearsAboveUnpaid' }],
    [{ damage: 2_500_00, damageNote: ' ' }, { damageNote: 'required' }],
  ])('a settlement with %j has errors %j', (fields, expected) => {
    const schema = createSettlementSchema(contract, books, TODAY);
    expect(getFieldErrors(schema, { date: TODAY, ...fields })).toEqual(expected);
  });

  test('a saved settlement can keep arrears that have since been paid in part', () => {
    const settlement = buildSettlement(contract, { date: '2026-03-02', arrears: 30_000_00 });
    const schema = createSettlementSchema(
      contract,
      { ...books, tenancyChanges: [settlement] },
      TODAY,
    );
    expect(getFieldErrors(schema, settlement)).toEqual({});
  });
});

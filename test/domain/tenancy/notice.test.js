import { getEndDateAfterNotice } from '../../../domain/tenancy/notice.js';
import { getTenancyTerms } from '../../../domain/tenancy/terms.js';
import { buildContract, buildEndChange } from '../../support/books.js';

test.each([
  [{ endDate: null }, '2026-02-01', '2026-05-31'],
  [{ endDate: null }, '2026-02-28', '2026-05-31'],
  [{ endDate: null }, '2027-11-30', '2028-02-29'],
  [{ endDate: null, terms: { noticeMonths: 1 } }, '2026-01-31', '2026-02-28'],
  [{ endDate: '2026-04-15' }, '2026-02-01', '2026-04-15'],
  [{ endDate: '2028-12-31', terms: { canEndEarly: false } }, '2026-02-01', '2028-12-31'],
])('a lease with %j and notice on %s ends on %s', (fields, noticeDate, expected) => {
  const contract = buildContract(fields);
  expect(getEndDateAfterNotice(contract, getTenancyTerms(contract, []), noticeDate)).toBe(expected);
});

test('a binding term that has continued with no end date ends by notice', () => {
  const contract = buildContract({ terms: { canEndEarly: false } });
  const terms = getTenancyTerms(contract, [buildEndChange(contract, { date: null })]);
  expect(getEndDateAfterNotice(contract, terms, '2027-06-10')).toBe('2027-09-30');
});

import { findFiledSubmission, getFilingReminder } from '../../../domain/tax/filingStatus.js';
import { listPayloadDifferences } from '../../../domain/tax/payloadDifferences.js';
import {
  buildBooks,
  buildContract,
  buildExpense,
  buildHouse,
  createId,
} from '../../support/books.js';
import {
  buildHouseWithUse,
  buildOneFlatBooks,
  buildSubmission,
  prepareReturn,
} from '../../support/taxBooks.js';

describe('filing reminder', () => {
  test.each([
    ['2027-01-01', false],
    ['2027-04-30', false],
    ['2027-05-01', true],
  ])('on %s, isOverdue is %p', (today, isOverdue) => {
    expect(getFilingReminder(buildOneFlatBooks(), today)).toEqual({
      year: 2026,
      dueDate: '2027-04-30',
      isOverdue,
    });
  });

  test('there is none before the year has ended', () => {
    expect(getFilingReminder(buildOneFlatBooks(), '2026-12-31')).toBeNull();
  });

  test('there is none for tax-free letting', () => {
    expect(
      getFilingReminder(
        buildOneFlatBooks({ houses: [buildHouseWithUse('own_home_half')] }),
        '2027-01-01',
      ),
    ).toBeNull();
  });

  test.each([
    ['accepted', false],
    ['filed_by_hand', false],
    ['sending', true],
    ['rejected', true],
    ['failed', true],
  ])('with the submission status %s, it is shown: %p', (status, expected) => {
    const books = buildOneFlatBooks({ submissions: [buildSubmission(buildBooks(), { status })] });
    expect(getFilingReminder(books, '2027-03-01') !== null).toBe(expected);
  });
});

test('a correction replaces the first filing of its year', () => {
  const correction = buildSubmission(buildBooks(), { sentAt: '2027-03-01T10:00:00.000Z' });
  const otherYear = buildSubmission(buildBooks(), {
    year: 2025,
    sentAt: '2027-04-01T10:00:00.000Z',
  });
  expect(findFiledSubmission([correction, buildSubmission(buildBooks()), otherYear], 2026)).toBe(
    correction,
  );
});

describe('differences from the filed figures', () => {
  const filedBooks = buildBooks({ contracts: [buildContract()] });
  const listDifferences = (books) =>
    listPayloadDifferences(prepareReturn(filedBooks).payload, prepareReturn(books).payload);

  test('a later expense changes its line and the result', () => {
    expect(listDifferences({ ...filedBooks, expenses: [buildExpense()] })).toMatchObject([
      { field: 'vedlikeholdskostnadVedUtleie', filed: 0, current: 1_000 },
      { field: 'nettoLeieinntektForAndel', filed: 120_000, current: 119_000 },
    ]);
  });

  test('a deleted house has current figures of 0', () => {
    expect(listDifferences(buildBooks({ houses: [] }))).toContainEqual(
      expect.objectContaining({ field: 'nettoLeieinntektForAndel', filed: 120_000, current: 0 }),
    );
  });

  test('a house restored under a new id has none', () => {
    const house = buildHouse({ id: createId() });
    expect(
      listDifferences(
        buildBooks({ houses: [house], contracts: [buildContract({ houseId: house.id })] }),
      ),
    ).toEqual([]);
  });
});

import { reassignIds } from '../../../dev/seed/reassignIds.js';
import { payloadSchema } from '../../../domain/schemas/submission.js';
import { FORM_TYPES } from '../../../domain/tax/payload.js';
import { findSubmissionOfPayload } from '../../../domain/tax/submissions.js';
import { buildBooks } from '../../support/books.js';
import {
  buildFourHouseBooks,
  buildOneFlatBooks,
  buildSubmission,
  prepareReturn,
} from '../../support/taxBooks.js';

const books = buildOneFlatBooks();
const { payload } = prepareReturn(books);

describe('a failed submission, followed by one with other figures', () => {
  const failedSubmission = buildSubmission(books, { status: 'failed' });
  const findAfter = (status) => {
    const fields = { status, sentAt: '2027-02-01T10:00:00.000Z' };
    const laterSubmission = buildSubmission({ ...books, expenses: [] }, fields);
    return findSubmissionOfPayload([laterSubmission, failedSubmission], payload);
  };

  test.each(['accepted', 'filed_by_hand', 'failed'])(
    'is not reused if that one is %s',
    (status) => {
      expect(findAfter(status)).toBeNull();
    },
  );

  test('is reused if that one is rejected', () => {
    expect(findAfter('rejected')).toBe(failedSubmission);
  });
});

test.each([
  [true, []],
  [false, ['nothingToReport']],
])('an empty correction with isFiledByHand = %p has the blockers %j', (isFiledByHand, expected) => {
  const emptyBooks = buildBooks({ submissions: [buildSubmission(books)] });
  expect(prepareReturn(emptyBooks, { isFiledByHand }).blockers).toEqual(expected);
});

describe('payloadSchema', () => {
  test.each(FORM_TYPES)('keeps every field of %s', (formType) => {
    const fullPayload = prepareReturn(buildFourHouseBooks(), { formType }).payload;
    expect(payloadSchema.parse(fullPayload)).toStrictEqual(fullPayload);
  });

  test('refuses an income section without a total', () => {
    expect(payloadSchema.safeParse({ ...payload, formType: 'tax_return_income' }).success).toBe(
      false,
    );
  });
});

test('a filed return is recognised after a restore has changed its ids', () => {
  const submission = buildSubmission(books, { status: 'accepted' });
  const restoredPayload = prepareReturn(reassignIds(books).books).payload;
  expect(findSubmissionOfPayload([submission], restoredPayload)).toBe(submission);
});

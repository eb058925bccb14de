import { createDay, getYear } from '../days.js';
import { sortBy } from '../sortBy.js';
import { isReported, listHouseYears } from './houseYears.js';
import { buildPayload } from './payload.js';
import { listPayloadDifferences } from './payloadDifferences.js';

const FILED_STATUSES = ['accepted', 'filed_by_hand'];

export const isFiled = (submission) => FILED_STATUSES.includes(submission.status);

export const getFilingDueDate = (year) => createDay(year + 1, 4, 30);

/** Returns the latest submission for `year` that was accepted or filed by hand, or null. */
export const findFiledSubmission = (submissions, year) => {
  const filedSubmissions = submissions.filter(
    (submission) => submission.year === year && isFiled(submission),
  );
  return sortBy(filedSubmissions, 'sentAt', 'id').pop() ?? null;
};

/** Returns listPayloadDifferences between a submission and what the books give now. */
export const listChangesSinceSubmission = (books, { year, formType, payload }) =>
  listPayloadDifferences(payload, buildPayload(listHouseYears(books, year), { year, formType }));

/** Returns `{ year, dueDate, isOverdue }` while last year has figures to file, otherwise null. */
export const getFilingReminder = (books, today) => {
  const year = getYear(today) - 1;
  if (findFiledSubmission(books.submissions, year)) return null;
  if (!listHouseYears(books, year).some(isReported)) return null;
  const dueDate = getFilingDueDate(year);
  return { year, dueDate, isOverdue: today > dueDate };
};

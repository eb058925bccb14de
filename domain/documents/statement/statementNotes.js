import { getOsloDay, getYear } from '../../days.js';
import { formatLongDay } from '../../format.js';
import { findFiledSubmission, listChangesSinceSubmission } from '../../tax/filingStatus.js';
import { getRates } from '../../tax/rates.js';

const describeFiling = (books, year, { t, language }) => {
  const submission = findFiledSubmission(books.submissions, year);
  if (!submission) return null;
  const hasChanged = listChangesSinceSubmission(books, submission).length > 0;
  return t(hasChanged ? 'statement.changedSinceFiling' : 'statement.sameAsFiling', {
    day: formatLongDay(getOsloDay(submission.sentAt), language),
  });
};

/** Returns the sentences that tell a reader of the annual statement how final its figures are. */
export const listStatementNotes = (books, { year, today }, locale) =>
  [
    locale.t('statement.basis'),
    year >= getYear(today) && locale.t('finances.wholeYearNote'),
    !getRates(year).isConfirmed && locale.t('explanation.ratesUnconfirmed', { year }),
    describeFiling(books, year, locale),
  ].filter(Boolean);

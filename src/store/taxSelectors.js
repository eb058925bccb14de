import { createSelector } from '@reduxjs/toolkit';

import {
  findFiledSubmission,
  getFilingReminder,
  listChangesSinceSubmission,
} from '../../domain/tax/filingStatus';
import { DEFAULT_FORM_TYPE } from '../../domain/tax/payload';
import { prepareTaxReturn } from '../../domain/tax/taxReturn';
import { selectBooks } from './booksSelectors';
import { selectToday } from './sessionSlice';

export const selectSubmissions = (state) => state.books.submissions;

export const selectFiledSubmission = (state, year) =>
  findFiledSubmission(selectSubmissions(state), year);

export const selectFilingReminder = createSelector([selectBooks, selectToday], getFilingReminder);

export const selectTaxReturn = createSelector(
  [selectBooks, selectToday, (state, year) => year, (state, year, formType) => formType],
  (books, today, year, formType = DEFAULT_FORM_TYPE) =>
    prepareTaxReturn(books, { year, formType, today }),
);

/** Returns no changes for a `submission` of null. */
export const selectChangesSinceSubmission = createSelector(
  [selectBooks, (state, submission) => submission],
  (books, submission) => (submission ? listChangesSinceSubmission(books, submission) : []),
);

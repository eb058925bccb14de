import { createSelector } from '@reduxjs/toolkit';

import { computeYearReport } from '../../domain/report/yearReport';
import { listReportYears } from '../../domain/report/years';
import { listKnownSuppliers } from '../../domain/expenses/suppliers';
import { sortBy } from '../../domain/sortBy';
import { selectToday } from './sessionSlice';

export const selectBooks = (state) => state.books;

export const selectProfile = (state) => state.books.profile;

/** Oldest first, so that a house keeps its position. */
export const selectHouses = createSelector([(state) => state.books.houses], (houses) =>
  sortBy(houses, 'createdAt', 'name'),
);

export const selectRecord = (state, collection, id) =>
  id ? state.books[collection].find((record) => record.id === id) : undefined;

export const selectHouseRecords = createSelector(
  [
    (state, collection) => state.books[collection],
    (state, collection, houseId) => houseId,
    (state, collection, houseId, dayField) => dayField,
  ],
  (records, houseId, dayField) =>
    sortBy(
      records.filter((record) => record.houseId === houseId),
      dayField,
      'id',
    ).reverse(),
);

export const selectYearReport = createSelector(
  [
    selectBooks,
    (state, year) => year,
    (state, year, houseId) => houseId,
    (state, year, houseId, throughDay) => throughDay,
  ],
  (books, year, houseId, throughDay) => computeYearReport(books, { year, houseId, throughDay }),
);

export const selectReportYears = createSelector([selectBooks, selectToday], listReportYears);

export const selectKnownSuppliers = createSelector(
  [(state) => state.books.expenses],
  listKnownSuppliers,
);

/** A record's attachments, in the order in which they were added. */
export const selectAttachmentsOf = createSelector(
  [(state) => state.books.attachments, (state, ownerId) => ownerId],
  (attachments, ownerId) =>
    sortBy(
      attachments.filter((attachment) => attachment.ownerId === ownerId),
      'createdAt',
      'name',
    ),
);

export const selectAttachmentOwnerIds = createSelector(
  [(state) => state.books.attachments],
  (attachments) => new Set(attachments.map((attachment) => attachment.ownerId)),
);

/** Collections whose records belong to a house and are written by the app. */
export const HOUSE_RECORD_COLLECTIONS = [
  'contracts',
  'shortTermRentals',
  'expenses',
  'recurringRules',
  'depreciationItems',
  'tenancyChanges',
  'payments',
  'otherIncomes',
  'attachments',
];

/** The lists of the books, in the app's store and in the books file. */
export const BOOKS_COLLECTIONS = [
  'houses',
  ...HOUSE_RECORD_COLLECTIONS,
  'signatures',
  'submissions',
];

/** Returns `books` with an empty list for each missing collection. */
export const normalizeBooks = (books) => ({
  ...Object.fromEntries(BOOKS_COLLECTIONS.map((collection) => [collection, []])),
  ...books,
});

/** The collections that each device keeps a copy of. */
export const SYNCED_COLLECTIONS = ['accounts', 'profiles', ...BOOKS_COLLECTIONS];

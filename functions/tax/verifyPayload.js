import isDeepEqual from 'fast-deep-equal';

import { normalizeBooks } from '../../domain/collections.js';
import { getToday } from '../../domain/days.js';
import { AppError } from '../../domain/errors.js';
import { getYearPeriod } from '../../domain/periods.js';
import { prepareTaxReturn } from '../../domain/tax/taxReturn.js';
import { consumeRateLimits } from '../common/rateLimits.js';
import { convertToRecord, isLiveRecord, queryOwnedDocuments } from '../common/records.js';

const RETURN_COLLECTIONS = [
  'profiles',
  'houses',
  'contracts',
  'tenancyChanges',
  'payments',
  'shortTermRentals',
  'otherIncomes',
  'expenses',
  'depreciationItems',
  'submissions',
];

// One verification reads most of the user's books.
const RATE_LIMIT = { maxCount: 60, windowMinutes: 60 };

const loadBooks = async (db, userId, year) => {
  const { startDate, endDate } = getYearPeriod(year);
  const loadCollection = async (collection) => {
    let query = queryOwnedDocuments(db, collection, userId);
    if (collection === 'expenses') {
      query = query.where('date', '>=', startDate).where('date', '<=', endDate);
    }
    const { docs } = await query.get();
    return [collection, docs.filter(isLiveRecord).map(convertToRecord)];
  };

  const { profiles, ...lists } = Object.fromEntries(
    await Promise.all(RETURN_COLLECTIONS.map(loadCollection)),
  );
  if (profiles.length === 0) throw new AppError('profileMissing');
  return normalizeBooks({ ...lists, profile: profiles[0] });
};

/**
 * Returns the payload that the stored records give. Throws the first blocker's code, or
 * `payloadChanged` if the landlord previewed another payload.
 */
export const verifyPayload = async (
  adapters,
  userId,
  { year, formType, previewedPayload, isFiledByHand },
) => {
  await consumeRateLimits(adapters, [{ key: `taxReturn/${userId}`, ...RATE_LIMIT }]);
  const books = await loadBooks(adapters.db, userId, year);
  const today = getToday(adapters.clock);
  const { payload, blockers } = prepareTaxReturn(books, { year, formType, today, isFiledByHand });
  if (blockers.length > 0) throw new AppError(blockers[0]);
  if (!isDeepEqual(payload, previewedPayload)) throw new AppError('payloadChanged');
  return payload;
};

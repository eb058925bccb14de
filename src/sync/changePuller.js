import pLimit from 'p-limit';

import { SYNCED_COLLECTIONS } from '../../domain/collections';
import { AppError } from '../../domain/errors';
import { getCursor, getLaterCursor, isAfter, START_CURSOR } from './cursor';

const PAGE_SIZE = 1000;

// A server timestamp is the time of the request, not of the commit, so a slow write can become
// visible behind the cursor. Each range is therefore read once more after this delay.
export const VERIFICATION_DELAY_MS = 30_000;

// Far more than the verification delay, because the device's clock can be wrong.
const SETTLED_AGE_MS = 24 * 60 * 60 * 1000;

/** Returns the position up to which a first load that ended at `cursor` can have missed nothing. */
const getSettledCursor = (cursor, clock) => {
  if (cursor.updatedAt / 1000 < clock.now().getTime() - SETTLED_AGE_MS) return cursor;
  return getLaterCursor(
    { updatedAt: cursor.updatedAt - VERIFICATION_DELAY_MS * 1000, id: '' },
    START_CURSOR,
  );
};

/** Copies the server's changes into the cache. Every server document reaches the app this way. */
export const createChangePuller = ({ database, clock, cache, userId, signal, onChange }) => {
  const queues = Object.fromEntries(
    SYNCED_COLLECTIONS.map((collection) => [collection, pLimit(1)]),
  );

  const pullPages = async (collection, firstCursor, cursorToVerify) => {
    const state = cache.getCollection(collection);
    let startCursor = firstCursor;
    let isLastPage = false;
    while (!isLastPage) {
      const documents = await database.fetchChanges({
        collection,
        userId,
        cursor: startCursor,
        pageSize: PAGE_SIZE,
      });
      if (signal.aborted) throw new AppError('signedOut');
      if (documents.length === 0 && state.isLoaded && startCursor === firstCursor) return;

      isLastPage = documents.length < PAGE_SIZE;
      const cursor = documents.length > 0 ? getCursor(documents.at(-1)) : startCursor;
      const verifiedCursor = state.isLoaded ? cursorToVerify : getSettledCursor(cursor, clock);
      const hasChanged = await cache.append({
        collection,
        documents,
        startCursor,
        cursor,
        verifiedCursor: isLastPage ? verifiedCursor : START_CURSOR,
        isLoaded: isLastPage,
      });
      if (hasChanged || isLastPage) onChange(hasChanged ? [collection] : []);
      startCursor = cursor;
    }
  };

  return {
    /** Reads what changed after the cursor. */
    pull: (collection) =>
      queues[collection](() =>
        pullPages(collection, cache.getCollection(collection).cursor, START_CURSOR),
      ),

    /** Reads the unverified range again, and marks it as verified up to `settledCursor`. */
    verify: (collection, settledCursor = START_CURSOR) =>
      queues[collection](() =>
        pullPages(collection, cache.getCollection(collection).verifiedCursor, settledCursor),
      ),

    isBehind: (collection, newestCursor) =>
      isAfter(newestCursor, cache.getCollection(collection).cursor),

    /** Returns `[collection, cursor]` for each collection that has an unverified range. */
    listUnverified: () =>
      SYNCED_COLLECTIONS.map((collection) => [collection, cache.getCollection(collection)])
        .filter(([, state]) => state.isLoaded && isAfter(state.cursor, state.verifiedCursor))
        .map(([collection, state]) => [collection, state.cursor]),
  };
};

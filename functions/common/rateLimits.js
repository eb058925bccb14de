import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { max as getLatestDate } from 'date-fns/max';

import { AppError } from '../../domain/errors.js';
import { computeSha256 } from './hash.js';

// A key holds an e-mail address, an IP address or a user id, so only its hash is stored.
const getCounterReference = (db, { key, windowMinutes }) =>
  db.collection('rateLimits').doc(computeSha256(`${key}/${windowMinutes}`));

const incrementCounter = (snapshot, { windowMinutes }, now) => {
  const expiresAt = snapshot.get('expiresAt')?.toDate();
  return expiresAt > now
    ? { count: snapshot.get('count') + 1, expiresAt }
    : { count: 1, expiresAt: addMinutes(now, windowMinutes) };
};

/**
 * Counts one request against each of `limits`, a list of `{ key, maxCount, windowMinutes }`.
 * If any is used up, it counts nothing and throws `tooManyRequests`.
 */
export const consumeRateLimits = ({ db, clock }, limits) =>
  db.runTransaction(async (transaction) => {
    const now = clock.now();
    const references = limits.map((limit) => getCounterReference(db, limit));
    const snapshots = await transaction.getAll(...references);
    const counters = limits.map((limit, index) => incrementCounter(snapshots[index], limit, now));

    const exceededCounters = counters.filter(({ count }, index) => count > limits[index].maxCount);
    if (exceededCounters.length > 0) {
      const retryAt = getLatestDate(exceededCounters.map((counter) => counter.expiresAt));
      const retryAfterMinutes = differenceInMinutes(retryAt, now, { roundingMethod: 'ceil' });
      throw new AppError('tooManyRequests', { retryAfterMinutes });
    }
    counters.forEach((counter, index) => transaction.set(references[index], counter));
  });

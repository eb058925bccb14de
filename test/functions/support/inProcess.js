// Runs the functions in the test's process, for tests that need a fixed clock or a failing adapter.
import { readFileSync } from 'node:fs';

import { enforceIndexes } from '../../../dev/functions/enforceIndexes.js';
import { devAdapters } from '../../../dev/functions/index.js';
import { createFunctions } from '../../../functions/createFunctions.js';

// A schedule reads every user's data. Before this instant, only its own tests' data is due.
const MAX_SCHEDULE_TIME = '2010-01-01';

enforceIndexes(JSON.parse(readFileSync('firestore.indexes.json', 'utf8')));

/** `now` is an ISO instant; `adapters` replace the dev entry's. */
export const createServer = ({ now, ...adapters } = {}) => {
  const clock = now ? { now: () => new Date(now) } : devAdapters.clock;
  const functions = createFunctions({ ...devAdapters, clock, ...adapters });
  return {
    /** Like `callAs`: a refusal rejects with an Error whose `code` is the app's. */
    callAs: async (user, name, data, headers = {}) => {
      try {
        const auth = user && { uid: user.userId, token: { email: user.email } };
        return await functions[name].run({ data, auth, rawRequest: { headers } });
      } catch (error) {
        throw Object.assign(error, { code: error.details?.code });
      }
    },
    runSchedule: (name) => {
      const scheduleTime = clock.now().toISOString();
      if (scheduleTime >= MAX_SCHEDULE_TIME) {
        throw new Error(`runSchedule needs a now before ${MAX_SCHEDULE_TIME}, got ${scheduleTime}`);
      }
      return functions[name].run({ scheduleTime });
    },
  };
};

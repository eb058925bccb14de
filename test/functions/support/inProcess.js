// Runs the functions in the test's process, for tests that need a fixed clock or a failing adapter.
// A schedule sees every test's data, so its tests use a past year of their own.
import { createFunctions } from '../../../functions/createFunctions.js';
import { devAdapters } from '../../../dev/functions/index.js';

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
    runSchedule: (name) => functions[name].run({ scheduleTime: clock.now().toISOString() }),
  };
};

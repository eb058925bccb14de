import { subSeconds } from 'date-fns/subSeconds';
import { z } from 'zod/v3';

import { idField } from '../../domain/schemas/fields.js';
import { defineSchedule } from '../common/defineBackgroundFunctions.js';
import { defineCallable } from '../common/defineCallable.js';
import { processMatches } from '../common/processMatches.js';
import {
  beginAccountDeletion,
  beginHouseDeletion,
  JOB_COLLECTION,
  runDeletionJob,
} from './deletionJobs.js';

const TIMEOUT_SECONDS = 540;

export const createDeletionFunctions = (adapters) => ({
  deleteHouse: defineCallable(
    { schema: z.object({ houseId: idField }), timeoutSeconds: TIMEOUT_SECONDS },
    async ({ input, userId }) => {
      await runDeletionJob(adapters, await beginHouseDeletion(adapters, userId, input.houseId));
    },
  ),

  deleteAccount: defineCallable({ timeoutSeconds: TIMEOUT_SECONDS }, async ({ userId }) => {
    await runDeletionJob(adapters, await beginAccountDeletion(adapters, userId));
  }),

  resumeDeletions: defineSchedule('every 30 minutes', async () => {
    const interruptedJobs = adapters.db
      .collection(JOB_COLLECTION)
      .where('startedAt', '<', subSeconds(adapters.clock.now(), TIMEOUT_SECONDS));
    await processMatches(interruptedJobs, (job) => runDeletionJob(adapters, job.data()));
  }),
});

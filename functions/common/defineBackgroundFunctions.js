import { onDocumentUpdated, onDocumentWritten } from 'firebase-functions/v2/firestore';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { FUNCTIONS_REGION } from '../../domain/endpoints.js';
import { convertToRecord, isLiveRecord } from './records.js';

const SCHEDULE_OPTIONS = {
  region: FUNCTIONS_REGION,
  timeZone: 'Europe/Oslo',
  timeoutSeconds: 1800,
  retryCount: 3,
};

const createTriggerOptions = (collection) => ({
  region: FUNCTIONS_REGION,
  document: `${collection}/{id}`,
  retry: true,
});

// Every background function is retried after a failure, so its handler must be idempotent.

export const defineSchedule = (schedule, runJob) =>
  onSchedule({ ...SCHEDULE_OPTIONS, schedule }, runJob);

/** Calls `handleWrite` with the record whenever one is created or changed. */
export const defineWriteTrigger = (collection, handleWrite) =>
  onDocumentWritten(createTriggerOptions(collection), async ({ data: { after } }) => {
    if (isLiveRecord(after)) await handleWrite(convertToRecord(after));
  });

/** Calls `handleTombstone` with the record as it was before it became a tombstone. */
export const defineTombstoneTrigger = (collection, handleTombstone) =>
  onDocumentUpdated(createTriggerOptions(collection), async ({ data: { before, after } }) => {
    if (after.get('deleted') && !before.get('deleted')) {
      await handleTombstone(convertToRecord(before));
    }
  });

import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';

import { processMatches } from '../common/processMatches.js';
import { convertToRecord } from '../common/records.js';
import { removeUnusedFile } from '../files/removeUnusedFile.js';
import { DEPENDENTS_BY_COLLECTION, tombstoneDependents } from './dependents.js';

// Daily windows overlap, so a missed run skips nothing and no run reads a whole collection.
const WINDOW_DAYS = 3;

// A device that returns after this delay still has the file, and uploads it again.
const ABANDONED_UPLOAD_DAYS = 7;

// Until an interrupted removal is finished, no device can upload to its key.
const INTERRUPTED_REMOVAL_MINUTES = 10;

const filterByWindow = (query, windowEnd) =>
  query
    .where('updatedAt', '>=', subDays(windowEnd, WINDOW_DAYS))
    .where('updatedAt', '<', windowEnd);

const sweepDependents = async ({ db, clock }) => {
  for (const collection of Object.keys(DEPENDENTS_BY_COLLECTION)) {
    const tombstones = db.collection(collection).where('deleted', '==', true);
    await processMatches(filterByWindow(tombstones, clock.now()), (tombstone) =>
      tombstoneDependents(db, collection, convertToRecord(tombstone)),
    );
  }
};

const removeUnusedFiles = (query, updatedBefore) =>
  processMatches(query, (file) =>
    removeUnusedFile(query.firestore, file.get('authUserId'), file.id, { updatedBefore }),
  );

const sweepFiles = async ({ db, clock }) => {
  const files = db.collection('files');
  const interruptedBefore = subMinutes(clock.now(), INTERRUPTED_REMOVAL_MINUTES);
  await removeUnusedFiles(files.where('isRemoving', '==', true), interruptedBefore);

  const abandonedBefore = subDays(clock.now(), ABANDONED_UPLOAD_DAYS);
  await removeUnusedFiles(filterByWindow(files, abandonedBefore), abandonedBefore);
};

/** Deletes the remaining dependents of deleted records, and files that no record refers to. */
export const sweepOrphans = async (adapters) => {
  await sweepDependents(adapters);
  await sweepFiles(adapters);
};

import { z } from 'zod/v3';

import { MAX_RESTORE_BATCH_SIZE } from '../../domain/backup/restoreBatches.js';
import { HOUSE_RECORD_COLLECTIONS } from '../../domain/collections.js';
import { BACKUP_RECORD_SCHEMAS } from '../../domain/schemas/backup.js';
import { createEnumField, idField, instantField } from '../../domain/schemas/fields.js';
import { MAX_HOUSES } from '../../domain/schemas/house.js';
import { filedSubmissionSchema } from '../../domain/schemas/submission.js';
import { defineCallable } from '../common/defineCallable.js';
import { runUserTransaction } from '../common/runUserTransaction.js';
import { restoreFilings } from './restoreFilings.js';
import { assertRestoreCapacity, beginRestore, finishRestore } from './restoreHouse.js';
import { restoreRecords } from './restoreRecords.js';

const capacitySchema = z.object({
  backupCreatedAt: instantField,
  houses: z
    .array(z.object({ id: idField, sizeBytes: z.number().int().nonnegative() }))
    .max(MAX_HOUSES),
});

const beginSchema = z.object({
  backupCreatedAt: instantField,
  house: BACKUP_RECORD_SCHEMAS.houses,
});

const recordsSchema = z.object({
  houseId: idField,
  collection: createEnumField(HOUSE_RECORD_COLLECTIONS),
  records: z.array(z.unknown()).max(MAX_RESTORE_BATCH_SIZE),
});

const filingsSchema = z.object({
  filings: z.array(filedSubmissionSchema).max(MAX_RESTORE_BATCH_SIZE),
});

export const createRestoreFunctions = (adapters) => {
  const defineTransaction = (schema, runTransaction) =>
    defineCallable({ schema }, ({ input, userId }) =>
      runUserTransaction(adapters.db, userId, (scope) => runTransaction(scope, input)),
    );

  return {
    checkRestoreCapacity: defineTransaction(capacitySchema, assertRestoreCapacity),
    beginRestore: defineCallable({ schema: beginSchema }, ({ input, userId }) =>
      beginRestore(adapters, userId, input),
    ),
    restoreRecords: defineTransaction(recordsSchema, restoreRecords),
    restoreFilings: defineTransaction(filingsSchema, restoreFilings),
    finishRestore: defineTransaction(z.object({ houseId: idField }), finishRestore),
  };
};

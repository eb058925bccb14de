import { FieldValue } from 'firebase-admin/firestore';

/** Devices pull changes by `updatedAt`, so every write needs at least this. */
export const createUpdatedAt = () => ({ updatedAt: FieldValue.serverTimestamp() });

/** The metadata of a new record. */
export const createInitialMetadata = (userId) => ({
  authUserId: userId,
  revision: 1,
  operationIds: [],
  ...createUpdatedAt(),
});

/** The metadata of a change that must conflict with a client's edit of the same `record`. */
export const createRevisionMetadata = (record) => ({
  revision: record.revision + 1,
  ...createUpdatedAt(),
});

// Reads and writes use Firestore Lite: plain requests that fail at once when offline, and no
// second cache beside the app's own. Only the change listeners need the full SDK.
import {
  collection as getCollection,
  deleteField,
  doc,
  documentId,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  writeBatch,
} from 'firebase/firestore/lite';

import { awaitRequest } from './request';

const RESUBSCRIBE_DELAY_MS = 15_000;
const MICROSECONDS_PER_SECOND = 1_000_000;
const NANOSECONDS_PER_MICROSECOND = 1000;

const convertToMicroseconds = ({ seconds, nanoseconds }) =>
  seconds * MICROSECONDS_PER_SECOND + Math.floor(nanoseconds / NANOSECONDS_PER_MICROSECOND);

const convertToTimestamp = (microseconds) =>
  new Timestamp(
    Math.floor(microseconds / MICROSECONDS_PER_SECOND),
    (microseconds % MICROSECONDS_PER_SECOND) * NANOSECONDS_PER_MICROSECOND,
  );

const convertToDocument = (snapshot) => {
  const { authUserId, updatedAt, ...fields } = snapshot.data();
  return { ...fields, id: snapshot.id, updatedAt: convertToMicroseconds(updatedAt) };
};

const addEntryToBatch = (batch, reference, userId, entry) => {
  const { fields, removedFields, houseId, baseRevision, operationIds } = entry;
  const metadata = {
    authUserId: userId,
    revision: baseRevision + 1,
    operationIds,
    updatedAt: serverTimestamp(),
  };
  if (fields === null) {
    batch.set(reference, { ...metadata, houseId, deleted: true });
  } else if (baseRevision === 0) {
    batch.set(reference, { ...fields, ...metadata });
  } else {
    const removals = Object.fromEntries(removedFields.map((name) => [name, deleteField()]));
    batch.update(reference, { ...fields, ...removals, ...metadata });
  }
};

export const createDatabase = ({ firestore, firestoreSettings }) => ({
  fetchChanges: async ({ collection, userId, cursor, pageSize }) => {
    const timestamp = convertToTimestamp(cursor.updatedAt);
    const pageQuery = query(
      getCollection(firestore, collection),
      where('authUserId', '==', userId),
      orderBy('updatedAt'),
      orderBy(documentId()),
      cursor.id ? startAfter(timestamp, cursor.id) : startAfter(timestamp),
      limit(pageSize),
    );
    return (await awaitRequest(getDocs(pageQuery))).docs.map(convertToDocument);
  },

  /** Writes outbox entries atomically. */
  commitEntries: (userId, entries) => {
    const batch = writeBatch(firestore);
    entries.forEach((entry) =>
      addEntryToBatch(batch, doc(firestore, entry.collection, entry.id), userId, entry),
    );
    return awaitRequest(batch.commit());
  },

  /** Calls `onCursor` with the position of the collection's newest document, whenever it changes. */
  watchNewestCursor: ({ collection, userId }, onCursor) => {
    let isStopped = false;
    let cancel = () => {};

    // The SDK reconnects after a network failure, but not after a refusal or a failed import.
    const subscribeLater = () => {
      if (isStopped) return;
      const timer = setTimeout(subscribe, RESUBSCRIBE_DELAY_MS);
      cancel = () => clearTimeout(timer);
    };

    const subscribe = () =>
      import('./newestDocumentListener').then(({ watchNewestDocument }) => {
        if (isStopped) return;
        cancel = watchNewestDocument(
          { app: firestore.app, firestoreSettings, collection, userId },
          (snapshot) => onCursor(convertToDocument(snapshot)),
          subscribeLater,
        );
      }, subscribeLater);

    subscribe();
    return () => {
      isStopped = true;
      cancel();
    };
  },
});

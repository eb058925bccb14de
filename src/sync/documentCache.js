// The device's copy of the server's documents. On disk it is a set of immutable segments, each
// holding one page of changes. Segments merge in any order, so two tabs can share the cache.
import { SYNCED_COLLECTIONS } from '../../domain/collections';
import { getLaterCursor, isAfter, START_CURSOR } from './cursor';

const MAX_SEGMENT_COUNT = 60;

const createEmptyCollection = () => ({
  documents: new Map(),
  cursor: START_CURSOR,
  verifiedCursor: START_CURSOR,
  isLoaded: false,
});

const isValidSegment = (segment) =>
  SYNCED_COLLECTIONS.includes(segment?.collection) &&
  Array.isArray(segment.documents) &&
  Boolean(segment.startCursor && segment.cursor && segment.verifiedCursor);

const hasPredecessor = ({ collection, startCursor }, segments) =>
  !isAfter(startCursor, START_CURSOR) ||
  segments.some(
    (other) =>
      other.collection === collection &&
      isAfter(startCursor, other.startCursor) &&
      !isAfter(startCursor, other.cursor),
  );

const isIntact = (segments) =>
  segments.every(isValidSegment) && segments.every((segment) => hasPredecessor(segment, segments));

export const openDocumentCache = async ({ storage, createId, userId }) => {
  const collections = Object.fromEntries(
    SYNCED_COLLECTIONS.map((name) => [name, createEmptyCollection()]),
  );
  const segmentKeys = new Set();

  const getDocument = (collection, id) => collections[collection].documents.get(id);

  const isNewer = (collection, document) =>
    document.updatedAt > (getDocument(collection, document.id)?.updatedAt ?? 0);

  const mergeSegment = (key, segment) => {
    const state = collections[segment.collection];
    for (const document of segment.documents) {
      if (isNewer(segment.collection, document)) state.documents.set(document.id, document);
    }
    state.cursor = getLaterCursor(state.cursor, segment.cursor);
    state.verifiedCursor = getLaterCursor(state.verifiedCursor, segment.verifiedCursor);
    state.isLoaded ||= segment.isLoaded;
    segmentKeys.add(key);
  };

  const getDeletedHouseIds = () => getDocument('accounts', userId)?.deletedHouseIds ?? [];

  const isHouseDeleted = (houseId) => getDeletedHouseIds().includes(houseId);

  /** Rewrites the cache as one segment per collection, without the records of deleted houses. */
  const compact = async () => {
    const obsoleteKeys = [...segmentKeys];
    const pairs = SYNCED_COLLECTIONS.map((collection) => {
      const state = collections[collection];
      const documents = [...state.documents.values()].filter(
        (document) => !isHouseDeleted(document.houseId ?? document.id),
      );
      return [createId(), { ...state, collection, documents, startCursor: START_CURSOR }];
    });
    await storage.write(pairs);
    pairs.forEach(([key]) => segmentKeys.add(key));
    await storage.remove(obsoleteKeys);
    obsoleteKeys.forEach((key) => segmentKeys.delete(key));
  };

  /** Stores a page of changes. Returns whether any document in it was new to the cache. */
  const append = async (page) => {
    const documents = page.documents.filter((document) => isNewer(page.collection, document));
    const segment = { ...page, documents };
    const key = createId();
    const deletedHouseCount = getDeletedHouseIds().length;
    await storage.write([[key, segment]]);
    mergeSegment(key, segment);
    if (segmentKeys.size > MAX_SEGMENT_COUNT || getDeletedHouseIds().length > deletedHouseCount) {
      // Compaction only frees space, so a failure must not fail the pull.
      await compact().catch(console.warn);
    }
    return documents.length > 0;
  };

  const storedPairs = await storage.readAll();
  if (isIntact(storedPairs.map(([, segment]) => segment))) {
    storedPairs.forEach(([key, segment]) => mergeSegment(key, segment));
  } else {
    // An incomplete cache would give wrong totals, and the server has all of it.
    await storage.clear();
  }

  return {
    append,
    getDocument,
    isHouseDeleted,
    getCollection: (collection) => collections[collection],
    isLoaded: () => SYNCED_COLLECTIONS.every((collection) => collections[collection].isLoaded),
  };
};

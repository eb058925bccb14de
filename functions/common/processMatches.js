import { error as logError } from 'firebase-functions/logger';

// The documents of one page are processed concurrently.
const PAGE_SIZE = 20;

/**
 * Calls `processDocument` with each snapshot of `query`, reading in pages. A failure is logged and
 * stops no other document. Returns the number of failures.
 */
export const processMatches = async (query, processDocument) => {
  let failureCount = 0;

  const processAndLog = async (snapshot) => {
    try {
      await processDocument(snapshot);
    } catch (error) {
      failureCount += 1;
      logError(`Processing ${snapshot.ref.path} failed`, error);
    }
  };

  let pageQuery = query;
  while (pageQuery) {
    const { docs } = await pageQuery.limit(PAGE_SIZE).get();
    await Promise.all(docs.map(processAndLog));
    pageQuery = docs.length === PAGE_SIZE ? query.startAfter(docs.at(-1)) : null;
  }
  return failureCount;
};

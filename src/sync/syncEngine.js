import { SYNCED_COLLECTIONS } from '../../domain/collections';
import { createBooksView } from './booksView';
import { createChangePuller } from './changePuller';
import { createChangeWriter } from './changeWriter';
import { createDeviceData } from './deviceData';
import { openDocumentCache } from './documentCache';
import { createEntrySettler } from './entrySettler';
import { isPending, openOutbox } from './outbox';
import { createOutboxSender } from './outboxSender';
import { createPublisher } from './publisher';
import { startPullScheduler } from './pullScheduler';
import { createRetryLoop } from './retryLoop';

/**
 * Opens one user's cache and outbox. From `start()` until `signal` aborts, it syncs them.
 * `onUpdate({ books, status })` receives the changed parts of the books and the whole status.
 */
export const openSyncEngine = async ({ adapters, userId, signal, onUpdate, onUploadProgress }) => {
  const { database, mediaStore, createId, clock } = adapters;
  const { cacheStorage, outboxStorage, files } = createDeviceData(adapters, userId);
  const errorsByLoop = { pull: null, send: null, upload: null };

  const { schedulePublish, publishNow } = createPublisher((changedCollections) => {
    if (signal.aborted) return;
    const entries = outbox.getEntries();
    const error = Object.values(errorsByLoop).find(Boolean);
    onUpdate({
      books:
        changedCollections.length > 0
          ? createBooksView(cache, entries).getAffectedBooks(changedCollections)
          : {},
      status: {
        isLoaded: cache.isLoaded(),
        pendingCount: entries.filter(isPending).length,
        failedEntries: entries.filter((entry) => !isPending(entry)),
        errorCode: error ? (error.code ?? 'unknown') : null,
      },
    });
  });

  const reportErrorOf = (loopName) => (error) => {
    if (errorsByLoop[loopName] === error) return;
    errorsByLoop[loopName] = error;
    publishNow();
  };

  const triggerSending = () => {
    triggerBatches();
    triggerUploads();
  };

  const handleOutboxChange = (collections) => {
    publishNow(collections);
    triggerSending();
  };

  const handleCacheChange = (collections) => {
    // A pull that confirms entries is followed at once by their removal from the outbox.
    if (outbox.getEntries().some(isPending)) schedulePublish(collections);
    else publishNow(collections);
    if (collections.includes('accounts') || collections.includes('attachments'))
      files.prune(cache).catch(console.warn);
  };

  const [cache, outbox] = await Promise.all([
    openDocumentCache({ storage: cacheStorage, createId, userId }),
    openOutbox({ storage: outboxStorage, createId, clock, onChange: handleOutboxChange }),
  ]);
  const puller = createChangePuller({
    database,
    clock,
    cache,
    userId,
    signal,
    onChange: handleCacheChange,
  });
  const commit = createChangeWriter({ cache, outbox, createId });
  const settler = createEntrySettler({ cache, outbox, files, commit });
  const sender = createOutboxSender({
    database,
    mediaStore,
    files,
    settler,
    outbox,
    puller,
    userId,
    onUploadProgress,
  });
  // Uploads have their own loop, so that a large file delays no record.
  const triggerBatches = createRetryLoop({
    runStep: sender.sendNextBatch,
    signal,
    onSettled: reportErrorOf('send'),
  });
  const triggerUploads = createRetryLoop({
    runStep: sender.sendNextUpload,
    signal,
    onSettled: reportErrorOf('upload'),
  });
  let scheduler;

  const start = () => {
    scheduler = startPullScheduler({
      database,
      cache,
      puller,
      userId,
      signal,
      onSettled: reportErrorOf('pull'),
    });
    publishNow(SYNCED_COLLECTIONS);
    triggerSending();
  };

  return {
    files,
    outbox,
    start,
    /** Returns the record or tombstone with `{ collection, id }`, synced or queued, if any. */
    getRecord: (reference) => createBooksView(cache, outbox.getEntries()).getRecord(reference),
    commit,
    discardEntries: settler.discardEntries,
    /** Resolves once the books show the server's current state of `collections`. */
    refresh: (collections = SYNCED_COLLECTIONS) =>
      Promise.all(collections.map(puller.pull)).then(() => publishNow()),
    /** Skips the backoff delay, for use when the connection returns. */
    retryNow: () => {
      Object.keys(errorsByLoop).forEach((loopName) => reportErrorOf(loopName)(null));
      scheduler.requestPull(SYNCED_COLLECTIONS);
      triggerSending();
    },
  };
};

import pTimeout from 'p-timeout';

import { AppError } from '../../domain/errors';
import {
  engineUpdated,
  selectIsOnline,
  selectSyncErrorCode,
  uploadProgressed,
} from '../store/syncSlice';
import { isPending } from '../sync/outbox';
import { openSyncEngine } from '../sync/syncEngine';

// Long enough for 20 contract photos on a slow connection.
const SYNC_TIMEOUT_MS = 300_000;

/** Owns the signed-in user's sync engine. */
export const createSyncService = ({ adapters, store }) => {
  let controller = null;
  let engine = null;

  const getEngine = () => {
    if (!engine) throw new AppError('signedOut');
    return engine;
  };

  const stop = () => {
    controller?.abort();
    engine = null;
  };

  const start = async (userId) => {
    stop();
    controller = new AbortController();
    const { signal } = controller;
    try {
      const newEngine = await openSyncEngine({
        adapters,
        userId,
        signal,
        onUpdate: (update) => store.dispatch(engineUpdated(update)),
        onUploadProgress: (upload) => store.dispatch(uploadProgressed(upload)),
      });
      if (signal.aborted) return;
      engine = newEngine;
      engine.start();
    } catch (error) {
      console.warn(error);
      store.dispatch(engineUpdated({ books: {}, status: { errorCode: 'deviceStorageFailed' } }));
    }
  };

  const getBlockingErrorCode = (entries) => {
    if (!entries.every(isPending)) return 'notSynced';
    return selectIsOnline(store.getState()) ? selectSyncErrorCode(store.getState()) : 'offline';
  };

  /** Resolves once the server has every outbox entry for which `isRelevant` returns true. */
  const waitUntilSynced = async (isRelevant = () => true) => {
    const { outbox, retryNow } = getEngine();
    if (selectSyncErrorCode(store.getState())) retryNow();
    let unsubscribe;
    const completion = new Promise((resolve, reject) => {
      const checkOutbox = () => {
        const entries = outbox.getEntries().filter(isRelevant);
        if (entries.length === 0) return resolve();
        const errorCode = getBlockingErrorCode(entries);
        if (errorCode) reject(new AppError(errorCode));
      };
      unsubscribe = store.subscribe(checkOutbox);
      checkOutbox();
    });
    await pTimeout(completion, {
      milliseconds: SYNC_TIMEOUT_MS,
      message: new AppError('timeout'),
    }).finally(unsubscribe);
  };

  return {
    start,
    stop,
    getEngine,
    waitUntilSynced,
    /** Saves `[{ collection, record, isDelete? }]` on the device, all or none, and queues them. */
    commit: async (changes) => getEngine().commit(changes),
    /** Resolves once the books show the server's current state of `collections` (default: all). */
    refresh: async (collections) => getEngine().refresh(collections),
    retryNow: () => engine?.retryNow(),
  };
};

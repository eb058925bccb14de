import { SYNCED_COLLECTIONS } from '../../domain/collections';
import { VERIFICATION_DELAY_MS } from './changePuller';
import { createRetryLoop } from './retryLoop';

/** Decides when to pull: on first load, when the server reports a change, and to verify. */
export const startPullScheduler = ({ database, cache, puller, userId, signal, onSettled }) => {
  const staleCollections = new Set(
    SYNCED_COLLECTIONS.filter((name) => !cache.getCollection(name).isLoaded),
  );

  const pullStaleCollection = async (collection) => {
    staleCollections.delete(collection);
    try {
      await puller.pull(collection);
    } catch (error) {
      staleCollections.add(collection);
      throw error;
    }
  };

  const triggerPull = createRetryLoop({
    signal,
    onSettled,
    runStep: async () => {
      const results = await Promise.allSettled([...staleCollections].map(pullStaleCollection));
      const failure = results.find(({ status }) => status === 'rejected');
      if (failure) throw failure.reason;
      return false;
    },
  });

  const unsubscribers = SYNCED_COLLECTIONS.map((collection) =>
    database.watchNewestCursor({ collection, userId }, (newestCursor) => {
      if (!puller.isBehind(collection, newestCursor)) return;
      staleCollections.add(collection);
      triggerPull();
    }),
  );

  // A cursor recorded at one tick has settled by the next. A failed read is repeated then too.
  let settlingCursors = puller.listUnverified();
  const verificationTimer = setInterval(async () => {
    await Promise.allSettled(
      settlingCursors.map(([collection, cursor]) => puller.verify(collection, cursor)),
    );
    settlingCursors = puller.listUnverified();
  }, VERIFICATION_DELAY_MS);

  signal.addEventListener('abort', () => {
    clearInterval(verificationTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  });

  triggerPull();
  return {
    requestPull: (collections) => {
      collections.forEach((collection) => staleCollections.add(collection));
      triggerPull();
    },
  };
};

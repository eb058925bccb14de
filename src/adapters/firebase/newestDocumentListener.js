import {
  collection as getCollection,
  initializeFirestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  setLogLevel,
  where,
} from 'firebase/firestore';

const RESUBSCRIBE_DELAY_MS = 30_000;

// The SDK logs every lost connection as an error. The app shows that state itself.
setLogLevel('silent');

export const watchNewestDocument = ({ app, firestoreSettings, collection, userId }, onDocument) => {
  const newestQuery = query(
    // Repeated calls with equal settings return the same instance.
    getCollection(initializeFirestore(app, firestoreSettings), collection),
    where('authUserId', '==', userId),
    orderBy('updatedAt', 'desc'),
    limit(1),
  );
  let unsubscribe;
  let timer;

  const subscribe = () => {
    unsubscribe = onSnapshot(
      newestQuery,
      (snapshot) => snapshot.forEach(onDocument),
      // The SDK reconnects after a network failure, but ends a listener that the server refuses.
      () => {
        timer = setTimeout(subscribe, RESUBSCRIBE_DELAY_MS);
      },
    );
  };

  subscribe();
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
};

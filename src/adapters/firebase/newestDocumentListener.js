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

// The SDK logs every lost connection as an error. The app shows that state itself.
setLogLevel('silent');

export const watchNewestDocument = (
  { app, firestoreSettings, collection, userId },
  onDocument,
  onError,
) => {
  const newestQuery = query(
    // Repeated calls with equal settings return the same instance.
    getCollection(initializeFirestore(app, firestoreSettings), collection),
    where('authUserId', '==', userId),
    orderBy('updatedAt', 'desc'),
    limit(1),
  );
  return onSnapshot(newestQuery, (snapshot) => snapshot.forEach(onDocument), onError);
};

import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

export const connectFirebase = (app) => {
  const db = getFirestore(app);
  // The schemas parse a blank optional field to undefined.
  db.settings({ ignoreUndefinedProperties: true });
  return { db, auth: getAuth(app) };
};

/** Runs `updateData` with the scope `{ db, transaction, userId }` that the other helpers take. */
export const runUserTransaction = (db, userId, updateData) =>
  db.runTransaction((transaction) => updateData({ db, transaction, userId }));

/** A `catch` handler for Admin Auth calls: a missing user gives null, and other errors propagate. */
export const ignoreMissingUser = (error) => {
  if (error.code === 'auth/user-not-found') return null;
  throw error;
};

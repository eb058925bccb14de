// In-memory versions of the Firebase ports, for tests of screens. They check no security rule.
import { BOOKS_COLLECTIONS, SYNCED_COLLECTIONS } from '../../../domain/collections.js';
import { AppError } from '../../../domain/errors.js';

export const USER = { id: 'user-1', email: 'kari@example.com', name: null };

const createMemoryAuth = (initialUser) => {
  let notifyUser;
  const signIn = async () => notifyUser(USER);
  return {
    watchUser: (onUser) => {
      notifyUser = onUser;
      onUser(initialUser);
      return () => {};
    },
    signInWithToken: signIn,
    signInWithGoogle: signIn,
    signOut: async () => notifyUser(null),
  };
};

const createMemoryDatabase = (books) => {
  const collections = Object.fromEntries(SYNCED_COLLECTIONS.map((name) => [name, new Map()]));
  let writeCount = 0;

  const listDocuments = (collection) => [...collections[collection].values()];

  const writeDocument = (collection, fields) => {
    const documents = collections[collection];
    writeCount += 1;
    const document = { revision: 1, ...documents.get(fields.id), ...fields, updatedAt: writeCount };
    // Inserting anew keeps the map ordered by updatedAt.
    documents.delete(fields.id);
    documents.set(fields.id, document);
  };

  if (books.profile) {
    const houseIds = books.houses.map(({ id }) => id);
    writeDocument('accounts', { id: USER.id, houseIds, deletedHouseIds: [], storageBytes: 0 });
    writeDocument('profiles', { id: 'profile-1', ...books.profile });
  }
  for (const collection of BOOKS_COLLECTIONS) {
    books[collection].forEach((record) => writeDocument(collection, record));
  }

  return {
    listDocuments,
    fetchChanges: async ({ collection, cursor }) =>
      listDocuments(collection).filter(({ updatedAt }) => updatedAt > cursor.updatedAt),
    commitEntries: async (userId, entries) => {
      for (const { collection, id, fields, baseRevision, operationIds } of entries) {
        const metadata = { id, revision: baseRevision + 1, operationIds };
        writeDocument(collection, { ...(fields ?? { deleted: true }), ...metadata });
      }
    },
    watchNewestCursor: () => () => {},
  };
};

const createMemoryMediaStore = () => {
  const bytesByKey = new Map();
  return {
    put: async (fileKey, bytes) => bytesByKey.set(fileKey, bytes),
    get: async (fileKey) => {
      if (!bytesByKey.has(fileKey)) throw new AppError('fileMissing');
      return bytesByKey.get(fileKey);
    },
    remove: async (fileKey) => bytesByKey.delete(fileKey),
  };
};

/** `callables` maps a Cloud Function's name to its handler. Any other call is `unavailable`. */
export const createMemoryBackend = ({ books, isSignedIn = true, callables = {} }) => ({
  auth: createMemoryAuth(isSignedIn ? USER : null),
  database: createMemoryDatabase(books),
  mediaStore: createMemoryMediaStore(),
  functions: {
    call: async (name, input) => {
      if (!callables[name]) throw new AppError('unavailable');
      return callables[name](input);
    },
  },
});

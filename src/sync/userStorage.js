import { throwStorageError } from './throwStorageError';

// Raise this, and migrate the old keys, when the shape of a stored value changes.
const STORAGE_FORMAT = 1;

export const parseJsonOrNull = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

/** JSON values in one area ('cache' or 'outbox') of one user's part of the key-value store. */
export const createUserStorage = ({ keyValueStore, userId, area }) => {
  const prefix = `v${STORAGE_FORMAT}/${userId}/${area}/`;
  const listStoreKeys = async () =>
    (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();

  return {
    /** Returns `[key, value]` pairs in key order. A corrupt value is null. */
    readAll: async () => {
      const storeKeys = await listStoreKeys();
      const texts = await keyValueStore.getMany(storeKeys);
      return (
        storeKeys
          .map((storeKey, index) => [storeKey.slice(prefix.length), texts[index]])
          // Another browser tab can remove a key between the two reads.
          .filter(([, text]) => typeof text === 'string')
          .map(([key, text]) => [key, parseJsonOrNull(text)])
      );
    },
    /** Writes all pairs or none. */
    write: (pairs) =>
      keyValueStore
        .setMany(pairs.map(([key, value]) => [prefix + key, JSON.stringify(value)]))
        .catch(throwStorageError),
    remove: (keys) => keyValueStore.removeMany(keys.map((key) => prefix + key)),
    clear: async () => keyValueStore.removeMany(await listStoreKeys()),
  };
};

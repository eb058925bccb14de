import Storage from 'expo-sqlite/kv-store';
import pLimit from 'p-limit';

// multiSet and multiRemove open a second connection; overlapping calls get "database is locked".
const runExclusively = pLimit(1);

export const keyValueStore = {
  getAllKeys: () => runExclusively(() => Storage.getAllKeys()),
  getMany: (keys) =>
    runExclusively(async () => (await Storage.multiGet(keys)).map(([, value]) => value)),
  setMany: (pairs) => runExclusively(() => Storage.multiSet(pairs)),
  removeMany: (keys) => runExclusively(() => Storage.multiRemove(keys)),
};

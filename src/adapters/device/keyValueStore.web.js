import { createStore, delMany, getMany, keys as getAllKeys, setMany } from 'idb-keyval';

const store = createStore('leiebok', 'values');

export const keyValueStore = {
  getAllKeys: () => getAllKeys(store),
  getMany: (keys) => getMany(keys, store),
  setMany: (pairs) => setMany(pairs, store),
  removeMany: (keys) => delMany(keys, store),
};

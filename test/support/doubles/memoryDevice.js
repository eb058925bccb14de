// In-memory versions of the device's ports. Set `isFull` on a store to make its writes fail.
import { randomUUID } from 'node:crypto';

import { appFiles } from '../../../src/adapters/device/appFiles.js';

const assertHasSpace = ({ isFull }) => {
  if (isFull) throw new Error('No space left on device');
};

export const createMemoryKeyValueStore = (initialPairs = []) => {
  const values = new Map(initialPairs);
  const store = {
    values,
    isFull: false,
    getAllKeys: async () => [...values.keys()],
    getMany: async (keys) => keys.map((key) => values.get(key) ?? null),
    setMany: async (pairs) => {
      assertHasSpace(store);
      pairs.forEach(([key, value]) => values.set(key, value));
    },
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
  };
  return store;
};

export const createMemoryDeviceFiles = (initialPairs = []) => {
  const bytesByName = new Map(initialPairs);
  const files = {
    bytesByName,
    isFull: false,
    put: async (name, bytes) => {
      assertHasSpace(files);
      bytesByName.set(name, bytes);
    },
    get: async (name) => bytesByName.get(name) ?? null,
    getUri: async (name) => (bytesByName.has(name) ? `file:///${name}` : null),
    remove: async (name) => {
      bytesByName.delete(name);
    },
    list: async () =>
      [...bytesByName].map(([name, bytes], index) => ({
        name,
        sizeBytes: bytes.length,
        modifiedAt: index,
      })),
  };
  return files;
};

export const createMemoryConnectivity = () => {
  const listeners = new Set();
  const connectivity = {
    isOnline: true,
    setOnline: (isOnline) => {
      connectivity.isOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
    watchIsOnline: (listener) => {
      listeners.add(listener);
      listener(connectivity.isOnline);
      return () => listeners.delete(listener);
    },
  };
  return connectivity;
};

export const createMemoryDeviceAdapters = () => ({
  appFiles,
  clock: { now: () => new Date() },
  connectivity: createMemoryConnectivity(),
  createId: randomUUID,
  deviceFiles: createMemoryDeviceFiles(),
  deviceLanguages: ['en'],
  keyValueStore: createMemoryKeyValueStore(),
});

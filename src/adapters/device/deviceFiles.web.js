import { createStore, del, get, set, values } from 'idb-keyval';

export const createDeviceFiles = (directoryName) => {
  const store = createStore(`leiebok-${directoryName}`, 'files');
  const objectUrls = new Map();

  return {
    put: (name, bytes) => set(name, new File([bytes], name), store),
    get: async (name) => {
      const file = await get(name, store);
      return file ? new Uint8Array(await file.arrayBuffer()) : null;
    },
    getUri: async (name) => {
      const file = await get(name, store);
      if (!file) return null;
      if (!objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(file));
      return objectUrls.get(name);
    },
    remove: async (name) => {
      await del(name, store);
      URL.revokeObjectURL(objectUrls.get(name));
      objectUrls.delete(name);
    },
    list: async () =>
      (await values(store)).map((file) => ({
        name: file.name,
        sizeBytes: file.size,
        modifiedAt: file.lastModified,
      })),
  };
};

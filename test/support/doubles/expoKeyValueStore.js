// Replaces expo-sqlite/kv-store. Like its exclusive transactions, overlapping calls fail.

const values = new Map();
let isLocked = false;

const runTransaction = async (operation) => {
  if (isLocked) throw new Error('database is locked');
  isLocked = true;
  try {
    return await operation();
  } finally {
    isLocked = false;
  }
};

export default {
  clear: () => runTransaction(() => values.clear()),
  getAllKeys: () => runTransaction(() => [...values.keys()]),
  multiGet: (keys) => runTransaction(() => keys.map((key) => [key, values.get(key) ?? null])),
  multiSet: (pairs) =>
    runTransaction(() => pairs.forEach(([key, value]) => values.set(key, value))),
  multiRemove: (keys) => runTransaction(() => keys.forEach((key) => values.delete(key))),
};

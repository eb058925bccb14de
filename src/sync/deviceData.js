import { createUserFiles } from './userFiles';
import { createUserStorage } from './userStorage';

/** Everything that the device stores for one user. */
export const createDeviceData = ({ keyValueStore, deviceFiles }, userId) => {
  const cacheStorage = createUserStorage({ keyValueStore, userId, area: 'cache' });
  const outboxStorage = createUserStorage({ keyValueStore, userId, area: 'outbox' });
  const files = createUserFiles({ deviceFiles, outboxStorage, userId });

  /** Removes what the server also has. Queued entries and their files wait for the user. */
  const clearSyncedData = async () => {
    await cacheStorage.clear();
    await files.removeAllButQueued();
  };

  const clearAllData = async () => {
    await outboxStorage.clear();
    await clearSyncedData();
  };

  return { cacheStorage, outboxStorage, files, clearSyncedData, clearAllData };
};

import { listRestoreBatches } from '../../domain/backup/restoreBatches';
import { createRestoreIdMapper, listRestoredFilings } from '../../domain/backup/restoredRecords';
import { findRestoredHouse, listRestoreOptions } from '../../domain/backup/restoreOptions';
import { createFileKey } from '../../domain/files';
import { selectBooks, selectHouses } from '../store/booksSelectors';
import { startProgressPhase } from './progressPhase';

const listRecords = (batches) => batches.flatMap((batch) => batch.records);

const verifyFiles = async (backup, attachments, task) => {
  const addProgress = startProgressPhase(task, 'verify', attachments.length);
  for (const attachment of attachments) {
    await backup.readFile(attachment);
    addProgress(1);
  }
};

/** Every step is idempotent, so a restore is resumed by running it again. */
export const createRestoreService = ({
  adapters: { mediaStore },
  store,
  sync,
  server,
  account,
}) => {
  const listUnrestoredHouses = async (backupBooks, houseIds) => {
    server.assertOnline();
    await sync.refresh(['accounts', 'houses', 'attachments']);
    return listRestoreOptions(backupBooks, selectHouses(store.getState())).filter(
      ({ id, status }) => houseIds.includes(id) && status !== 'restored',
    );
  };

  /** Returns the new id of each of `sourceIds`, and of each house that was restored earlier. */
  const createHouses = async (backupBooks, sourceIds) => {
    const houseIdBySourceId = new Map();
    for (const house of backupBooks.houses) {
      const restoredHouse = sourceIds.includes(house.id)
        ? await server.call('beginRestore', { backupCreatedAt: backupBooks.createdAt, house }, [
            'accounts',
            'houses',
          ])
        : findRestoredHouse(selectHouses(store.getState()), backupBooks, house.id);
      if (restoredHouse) houseIdBySourceId.set(house.id, restoredHouse.id);
    }
    return houseIdBySourceId;
  };

  const restoreRecords = async (batches, { replaceIds }, task) => {
    const addProgress = startProgressPhase(task, 'records', listRecords(batches).length);
    for (const batch of batches) {
      await server.call('restoreRecords', replaceIds(batch));
      addProgress(batch.records.length);
    }
  };

  const restoreFiles = async (backup, batches, { replaceIds }, task) => {
    const addProgress = startProgressPhase(task, 'upload', listRecords(batches).length);
    const storedIds = new Set(selectBooks(store.getState()).attachments.map(({ id }) => id));
    for (const sourceBatch of batches) {
      const batch = replaceIds(sourceBatch);
      const records = batch.records
        .filter(({ id }) => !storedIds.has(id))
        .map((record) => ({ ...record, fileKey: createFileKey(record.houseId, record.id) }));
      addProgress(batch.records.length - records.length);
      for (const attachment of records) {
        await mediaStore.put(
          attachment.fileKey,
          await backup.readFile(attachment),
          attachment.mime,
        );
        addProgress(1);
      }
      if (records.length > 0) await server.call('restoreRecords', { ...batch, records });
    }
  };

  return {
    /** Restores the backup's `houseIds`. An optional `taxRate` replaces the profile's. */
    restoreHouses: async (backup, { houseIds, taxRate }, task = {}) => {
      const { books } = backup;
      const houses = await listUnrestoredHouses(books, houseIds);
      const sourceIds = houses.map(({ id }) => id);
      const batches = listRestoreBatches(books, sourceIds);
      const fileBatches = batches.filter(({ collection }) => collection === 'attachments');
      const recordBatches = batches.filter(({ collection }) => collection !== 'attachments');
      await server.call('checkRestoreCapacity', { backupCreatedAt: books.createdAt, houses });
      await verifyFiles(backup, listRecords(fileBatches), task);

      // Nothing is written before this line.
      const houseIdBySourceId = await createHouses(books, sourceIds);
      if (taxRate !== undefined) {
        await account.updateProfile({ ...selectBooks(store.getState()).profile, taxRate });
      }
      const idMapper = createRestoreIdMapper(books, houseIdBySourceId);
      await restoreRecords(recordBatches, idMapper, task);
      const filings = listRestoredFilings(books.submissions, houseIdBySourceId);
      await server.call('restoreFilings', { filings });
      await restoreFiles(backup, fileBatches, idMapper, task);

      // The device must have a house's records before it stops showing the house as incomplete.
      await sync.refresh();
      for (const sourceId of sourceIds) {
        await server.call('finishRestore', { houseId: idMapper.mapId(sourceId) }, ['houses']);
      }
    },
  };
};

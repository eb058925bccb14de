import { fileReader } from '../../src/adapters/device/fileReader.web.js';
import { createFilesOf } from './backupBooks.js';
import { openDevice } from './device.js';
import { createLandlord } from './emulator.js';
import { seedFiles } from './emulator/files.js';

const createMemorySharing = () => {
  const sharedFiles = [];
  return {
    sharedFiles,
    shareStreamedFile: async (description, produceChunks) => {
      const chunks = [];
      await produceChunks((chunk) => chunks.push(chunk));
      sharedFiles.push(new Uint8Array(Buffer.concat(chunks)));
    },
  };
};

export const openBackupDevice = (landlord) =>
  openDevice(landlord, { fileReader, sharing: createMemorySharing() });

/** Returns a device, with `landlord`, of a new user whose server data is `books` and their files. */
export const openDeviceWithBooks = async (books) => {
  const landlord = await createLandlord(books);
  await seedFiles(landlord, createFilesOf(landlord.books));
  return Object.assign(await openBackupDevice(landlord), { landlord });
};

/** Returns the bytes of the shared ZIP. */
export const saveBackup = async (device) => {
  await device.services.backups.shareBackup();
  return device.adapters.sharing.sharedFiles.at(-1);
};

/** Restores every house of `zip`, unless `options` has `houseIds`. */
export const restoreBackup = async ({ services }, zip, { task, ...options } = {}) => {
  const backup = await services.backups.openBackup({ file: new Blob([zip]) });
  const houseIds = backup.books.houses.map(({ id }) => id);
  await services.restores.restoreHouses(backup, { houseIds, ...options }, task);
};

export const deleteAllHouses = async (device) => {
  for (const { id } of device.books.houses) await device.services.houses.deleteHouse(id);
};

/** Returns the sorted base64 content of every attachment, as the server has it. */
export const downloadAllFiles = async ({ books, adapters }) =>
  encodeAndSort(
    await Promise.all(books.attachments.map(({ fileKey }) => adapters.mediaStore.get(fileKey))),
  );

export const encodeAndSort = (contents) =>
  contents.map((bytes) => Buffer.from(bytes).toString('base64')).sort();

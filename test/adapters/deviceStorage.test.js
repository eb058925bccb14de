import { File, Paths } from 'expo-file-system';
import Storage from 'expo-sqlite/kv-store';

import { createDeviceFiles } from '../../src/adapters/device/deviceFiles.js';
import { keyValueStore } from '../../src/adapters/device/keyValueStore.js';
import { removeTemporaryFiles } from '../../src/adapters/device/temporaryFiles.js';
import {
  listFiles,
  resetFileSystem,
  truncateNextWrite,
  writeCacheFile,
} from '../support/doubles/expoFileSystem.js';

beforeEach(resetFileSystem);

describe('keyValueStore', () => {
  beforeEach(async () => {
    await Storage.clear();
    await keyValueStore.setMany(Object.entries({ a: '1', b: '2' }));
  });

  test('returns values in the order of the keys, with null for a missing key', async () => {
    expect(await keyValueStore.getMany(['b', 'missing', 'a'])).toEqual(['2', null, '1']);
  });

  test('removes only the given keys', async () => {
    await keyValueStore.removeMany(['a']);
    expect(await keyValueStore.getAllKeys()).toEqual(['b']);
  });

  test('runs concurrent calls one at a time, in call order', async () => {
    const results = await Promise.all([
      keyValueStore.setMany([['a', '3']]),
      keyValueStore.removeMany(['b']),
      keyValueStore.getMany(['a', 'b']),
    ]);
    expect(results.at(-1)).toEqual(['3', null]);
  });

  test('a failed write does not block later calls', async () => {
    jest.spyOn(Storage, 'multiSet').mockRejectedValueOnce(new Error('database or disk is full'));
    await expect(keyValueStore.setMany([['a', '3']])).rejects.toThrow('disk is full');
    expect(await keyValueStore.getMany(['a'])).toEqual(['1']);
  });
});

describe('deviceFiles', () => {
  const files = createDeviceFiles('attachments');
  const BYTES = Uint8Array.of(1, 2, 3);

  test('stores a file in the document directory, which the system does not purge', async () => {
    await files.put('receipt', BYTES);
    expect(await files.getUri('receipt')).toBe(new File(Paths.document, 'attachments/receipt').uri);
  });

  test('returns the bytes of the last put', async () => {
    await files.put('receipt', BYTES);
    await files.put('receipt', Uint8Array.of(9));
    expect(await files.get('receipt')).toEqual(Uint8Array.of(9));
  });

  test.each(['get', 'getUri'])('%s returns null for a missing file', async (method) => {
    expect(await files[method]('missing')).toBeNull();
  });

  test('lists nothing before the first put', async () => {
    expect(await files.list()).toEqual([]);
  });

  test('lists names, sizes and modification times', async () => {
    await files.put('receipt', BYTES);
    expect(await files.list()).toEqual([
      { name: 'receipt', sizeBytes: 3, modifiedAt: expect.any(Number) },
    ]);
  });

  test('remove is idempotent', async () => {
    await files.put('receipt', BYTES);
    await files.remove('receipt');
    await files.remove('receipt');
    expect(await files.list()).toEqual([]);
  });

  test('stores nothing when a full disk truncates the write', async () => {
    truncateNextWrite();
    await expect(files.put('receipt', BYTES)).rejects.toThrow('size is 1, expected 3');
    expect(await files.list()).toEqual([]);
  });
});

describe('removeTemporaryFiles', () => {
  test.each([
    'DocumentPicker/backup.zip',
    'ImageManipulator/photo.jpg',
    'rn_image_picker_lib_temp_1.jpg',
    'attachments-receipt.partial',
    'viewed.pdf',
    'shared-files/1000/backup.zip',
  ])('deletes %s', async (path) => {
    writeCacheFile(path);
    await removeTemporaryFiles();
    expect(listFiles(Paths.cache)).toEqual([]);
  });

  test.each([
    ['a cached font', 'ExponentAsset-1.ttf'],
    ['a file that was just shared', `shared-files/${Date.now()}/lease.pdf`],
  ])('keeps %s', async (_, path) => {
    const uri = writeCacheFile(path);
    await removeTemporaryFiles();
    expect(new File(uri).exists).toBe(true);
  });
});

import { createHash, randomBytes } from 'node:crypto';

import { createFileKey } from '../../domain/files.js';
import { createId } from './books.js';

const MIME = 'application/pdf';

const createBytes = (sizeBytes) => new Uint8Array(randomBytes(sizeBytes));

const hashBytes = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** Defines the tests that every MediaStore must pass. `setUp` resolves to `{ mediaStore, houseId }`. */
export const describeMediaStore = (name, setUp) =>
  describe(name, () => {
    let mediaStore;
    let fileKey;

    beforeEach(async () => {
      const context = await setUp();
      mediaStore = context.mediaStore;
      fileKey = createFileKey(context.houseId, createId());
    });

    test.each([1, 720_000, 720_001, 10_485_760])(
      'returns a file of %i bytes unchanged',
      async (sizeBytes) => {
        const bytes = createBytes(sizeBytes);
        await mediaStore.put(fileKey, bytes, MIME);

        expect(hashBytes(await mediaStore.get(fileKey))).toBe(hashBytes(bytes));
      },
    );

    test('accepts the same file twice', async () => {
      const bytes = createBytes(100);
      await mediaStore.put(fileKey, bytes, MIME);
      await mediaStore.put(fileKey, bytes, MIME);

      expect(hashBytes(await mediaStore.get(fileKey))).toBe(hashBytes(bytes));
    });

    test('reports progress up to 1', async () => {
      const onProgress = jest.fn();
      await mediaStore.put(fileKey, createBytes(100), MIME, onProgress);

      expect(onProgress).toHaveBeenLastCalledWith(1);
    });

    test('rejects a read of a removed file', async () => {
      await mediaStore.put(fileKey, createBytes(100), MIME);
      await mediaStore.remove(fileKey);

      await expect(mediaStore.get(fileKey)).rejects.toMatchObject({ code: 'fileMissing' });
    });

    test('accepts the removal of an unknown key', async () => {
      await expect(mediaStore.remove(fileKey)).resolves.toBeUndefined();
    });
  });

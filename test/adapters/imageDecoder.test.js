import { File } from 'expo-file-system';

import { LIMITS_BY_ATTACHMENT_KIND } from '../../domain/attachments/limits.js';
import { imageDecoder } from '../../src/adapters/device/imageDecoder.js';
import { prepareFile } from '../../src/services/prepareFile.js';
import { writeCacheFile } from '../support/doubles/expoFileSystem.js';
import { encodeImage, liveObjects } from '../support/doubles/expoImageManipulator.js';

const PHOTO_SIZE = { width: 3024, height: 4032 };
const TRUNCATED_JPEG = encodeImage(PHOTO_SIZE).slice(0, 6);

const prepareReceipt = (bytes) => {
  const uri = writeCacheFile('photo.jpg', bytes);
  const pickedFile = { name: 'photo.jpg', uri, file: new File(uri) };
  return prepareFile(pickedFile, { limits: LIMITS_BY_ATTACHMENT_KIND.receipt, imageDecoder });
};

test.each(['jpeg', 'heic', 'heix'])(
  'a 12-megapixel %s photo becomes a 5-megapixel JPEG',
  async (format) => {
    expect(await prepareReceipt(encodeImage({ format, ...PHOTO_SIZE }))).toMatchObject({
      mime: 'image/jpeg',
      bytes: encodeImage({ width: 1936, height: 2582 }),
    });
  },
);

test('a damaged image is refused', async () => {
  await expect(prepareReceipt(TRUNCATED_JPEG)).rejects.toMatchObject({ code: 'imageUnreadable' });
});

test('every native bitmap and context is released, also after a failure', async () => {
  await prepareReceipt(encodeImage(PHOTO_SIZE));
  await expect(prepareReceipt(TRUNCATED_JPEG)).rejects.toThrow();
  expect(liveObjects.size).toBe(0);
});

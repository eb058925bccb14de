import { AppError } from '../../domain/errors';
import { createDeviceFiles } from '../../src/adapters/device/deviceFiles';

/** The MediaStore port on the app's document directory. The server cannot read these files. */
export const createLocalMediaStore = () => {
  const files = createDeviceFiles('media');
  return {
    put: async (fileKey, bytes, mime, onProgress = () => {}) => {
      await files.put(fileKey, bytes);
      onProgress(1);
    },
    get: async (fileKey) => {
      const bytes = await files.get(fileKey);
      if (!bytes) throw new AppError('fileMissing');
      return bytes;
    },
    remove: files.remove,
  };
};

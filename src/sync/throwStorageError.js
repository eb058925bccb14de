import { AppError } from '../../domain/errors';

/** Each platform reports a full disk with an error of its own. */
export const throwStorageError = (cause) => {
  throw new AppError('deviceStorageFailed', {}, { cause });
};

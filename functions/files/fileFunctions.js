import { z } from 'zod/v3';

import { createFileKey, getFileId, getHouseIdOfFile } from '../../domain/files.js';
import { attachmentSchema } from '../../domain/schemas/attachment.js';
import { idField } from '../../domain/schemas/fields.js';
import { defineCallable } from '../common/defineCallable.js';
import { createMediaStore } from './mediaStore.js';
import { reserveFile } from './reserveFile.js';

const isValidFileKey = (fileKey) => {
  const ids = [getHouseIdOfFile(fileKey), getFileId(fileKey)];
  return ids.every((id) => idField.safeParse(id).success) && createFileKey(...ids) === fileKey;
};

export const fileKeyField = attachmentSchema.shape.fileKey.refine(isValidFileKey, 'required');

const reserveFileSchema = attachmentSchema
  .pick({ mime: true, sizeBytes: true })
  .extend({ fileKey: fileKeyField });

export const createFileFunctions = ({ db }) => ({
  reserveFile: defineCallable({ schema: reserveFileSchema }, ({ input, userId }) =>
    reserveFile(db, userId, input),
  ),

  removeFile: defineCallable({ schema: z.object({ fileKey: fileKeyField }) }, ({ input, userId }) =>
    createMediaStore(db, userId).remove(input.fileKey),
  ),
});

import { z } from 'zod/v3';

import { attachmentSchema } from '../../domain/schemas/attachment.js';
import { defineCallable } from '../common/defineCallable.js';
import { fileKeyField } from './fileKeyField.js';
import { createMediaStore } from './mediaStore.js';
import { reserveFile } from './reserveFile.js';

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

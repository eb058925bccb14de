import { createFileKey, getFileId, getHouseIdOfFile } from '../../domain/files.js';
import { attachmentSchema } from '../../domain/schemas/attachment.js';
import { idField } from '../../domain/schemas/fields.js';

const isValidFileKey = (fileKey) => {
  const ids = [getHouseIdOfFile(fileKey), getFileId(fileKey)];
  return ids.every((id) => idField.safeParse(id).success) && createFileKey(...ids) === fileKey;
};

export const fileKeyField = attachmentSchema.shape.fileKey.refine(isValidFileKey, 'required');

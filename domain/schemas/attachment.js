import { z } from 'zod/v3';

import { BYTES_PER_MEGABYTE } from '../files.js';
import {
  createEnumField,
  createIntegerField,
  createTextField,
  idField,
  instantField,
  nameField,
} from './fields.js';

export const MAX_FILE_BYTES = 10 * BYTES_PER_MEGABYTE;
export const FILE_MIME_TYPES = ['image/jpeg', 'image/png', 'application/pdf'];

export const COLLECTION_BY_OWNER_TYPE = {
  contract: 'contracts',
  expense: 'expenses',
  depreciation: 'depreciationItems',
};

export const attachmentSchema = z.object({
  houseId: idField,
  ownerType: createEnumField(Object.keys(COLLECTION_BY_OWNER_TYPE)),
  ownerId: idField,
  kind: createEnumField(['receipt', 'photo', 'scan']),
  name: nameField,
  fileKey: createTextField(80),
  mime: createEnumField(FILE_MIME_TYPES),
  sizeBytes: createIntegerField(1, MAX_FILE_BYTES, 'fileTooLarge'),
  createdAt: instantField,
});

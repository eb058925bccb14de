// The books file of a backup. Its records pass the same schemas as typed input, and parsing strips
// sync metadata and every server field that is not listed here.
import { z } from 'zod/v3';

import { HOUSE_RECORD_COLLECTIONS } from '../collections.js';
import { CONTRACT_STATUSES, PARTIES } from '../contracts/signingStateMachine.js';
import { attachmentSchema, COLLECTION_BY_OWNER_TYPE } from './attachment.js';
import { createBooksFileSchema } from './booksFile.js';
import { contractSchema } from './contract.js';
import {
  addIssue,
  createEnumField,
  dayField,
  idField,
  instantField,
  makeOptional,
} from './fields.js';
import { houseSchema } from './house.js';
import { profileSchema } from './profile.js';
import { RECORD_SCHEMAS } from './recordSchemas.js';
import { recurringRuleSchema } from './recurringRule.js';
import { filedSubmissionSchema } from './submission.js';

const { fileKey: fileKeyField, sizeBytes: sizeBytesField } = attachmentSchema.shape;

const addStoredFields = (schema, fields) => schema.and(z.object({ id: idField, ...fields }));

// contractSchema accepts only drafts, so the status is validated separately.
const contractTermsSchema = z
  .preprocess((contract) => ({ ...contract, status: 'draft' }), contractSchema)
  .transform(({ status, ...terms }) => terms);

export const BACKUP_RECORD_SCHEMAS = {
  houses: addStoredFields(houseSchema, { createdAt: makeOptional(instantField) }),
  ...Object.fromEntries(
    HOUSE_RECORD_COLLECTIONS.map((name) => [name, addStoredFields(RECORD_SCHEMAS[name])]),
  ),
  contracts: addStoredFields(contractTermsSchema, {
    status: createEnumField(CONTRACT_STATUSES),
    signingMethod: makeOptional(createEnumField(['paper', 'eid'])),
    signedOn: makeOptional(dayField),
    pdfKey: makeOptional(fileKeyField),
    signedPdfKey: makeOptional(fileKeyField),
  }),
  recurringRules: addStoredFields(recurringRuleSchema, { lastGenerated: makeOptional(dayField) }),
  signatures: z.object({
    id: idField,
    houseId: idField,
    contractId: idField,
    party: createEnumField(PARTIES),
    state: z.string(),
    signedAt: makeOptional(z.string()),
    verifiedName: makeOptional(z.string()),
  }),
  submissions: addStoredFields(filedSubmissionSchema, {
    status: z.string(),
    error: makeOptional(z.string()),
  }),
};

const fileSchema = z.object({
  fileKey: fileKeyField,
  path: z.string(),
  sizeBytes: sizeBytesField,
  crc32: z.number().int(),
});

/** Returns `{ collection, id }` of the record that `record` is deleted with, or null. */
export const getParentReference = ({ contractId, ownerType, ownerId }) => {
  if (contractId) return { collection: 'contracts', id: contractId };
  return ownerId ? { collection: COLLECTION_BY_OWNER_TYPE[ownerType], id: ownerId } : null;
};

const requireParents = (books, context) => {
  const createKey = (houseId, { collection, id }) => `${houseId}/${collection}/${id}`;
  const recordKeys = new Set(
    Object.values(COLLECTION_BY_OWNER_TYPE).flatMap((collection) =>
      books[collection].map(({ houseId, id }) => createKey(houseId, { collection, id })),
    ),
  );
  for (const collection of HOUSE_RECORD_COLLECTIONS) {
    books[collection].forEach((record, index) => {
      const parent = getParentReference(record);
      if (!parent || recordKeys.has(createKey(record.houseId, parent))) return;
      const path = [collection, index, record.contractId ? 'contractId' : 'ownerId'];
      addIssue(context, path, 'unknown parent');
    });
  }
};

export const backupBooksSchema = createBooksFileSchema(BACKUP_RECORD_SCHEMAS, {
  createdAt: instantField,
  profile: profileSchema,
  files: z.array(fileSchema).default([]),
}).superRefine(requireParents);

import { COLLECTION_BY_OWNER_TYPE } from '../../domain/schemas/attachment';
import { getRecordKey } from './outbox';

/** An upload is an outbox entry that creates an attachment, and so has a file to send. */
export const isUpload = (entry) => entry.collection === 'attachments' && entry.fields !== null;

export const getOwnerReference = ({ ownerType, ownerId }) => ({
  collection: COLLECTION_BY_OWNER_TYPE[ownerType],
  id: ownerId,
});

export const getOwnerKey = (upload) => getRecordKey(getOwnerReference(upload.fields));

export const listUploadsOf = (reference, entries) =>
  entries.filter((entry) => isUpload(entry) && getOwnerKey(entry) === getRecordKey(reference));

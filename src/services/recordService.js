import { createFileKey } from '../../domain/files';
import { deriveId } from '../../domain/ids';
import { COLLECTION_BY_OWNER_TYPE } from '../../domain/schemas/attachment';
import { selectAttachmentsOf } from '../store/booksSelectors';

const getOwnerType = (collection) =>
  Object.keys(COLLECTION_BY_OWNER_TYPE).find(
    (type) => COLLECTION_BY_OWNER_TYPE[type] === collection,
  );

const createDeletion = (collection) => (record) => ({ collection, record, isDelete: true });

export const createRecordService = ({
  adapters: { clock, createId },
  store,
  sync,
  attachments,
}) => {
  /** Stores the drafts' files on the device, and returns the changes that attach them to `owner`. */
  const createAttachmentChanges = async (collection, owner, drafts) => {
    const changes = [];
    for (const { bytes, ...draft } of drafts) {
      const fileKey = createFileKey(owner.houseId, draft.id);
      await sync.getEngine().files.put(fileKey, bytes);
      const record = {
        ...draft,
        houseId: owner.houseId,
        ownerType: getOwnerType(collection),
        ownerId: owner.id,
        fileKey,
        sizeBytes: bytes.length,
      };
      changes.push({ collection: 'attachments', record });
    }
    return changes;
  };

  /** Returns the changes that save `record` with `added` drafts and without `removed` attachments. */
  const createSaveChanges = async (collection, record, { added = [], removed = [] } = {}) => [
    { collection, record },
    ...removed.map(createDeletion('attachments')),
    ...(await createAttachmentChanges(collection, record, added)),
  ];

  /** Returns the changes that save `record` and copies of `sourceAttachments` under new ids. */
  const createCopyChanges = async (collection, record, sourceAttachments, copyId = createId()) => {
    const added = [];
    for (const source of sourceAttachments) {
      const id = deriveId('copy', copyId, source.fileKey ?? source.id);
      added.push({ ...source, id, bytes: await attachments.getBytes(source) });
    }
    return createSaveChanges(collection, { ...record, id: copyId }, { added });
  };

  /** Returns the changes that delete `records`. The sync engine then deletes their attachments. */
  const createDeleteChanges = (collection, records) => records.map(createDeletion(collection));

  // A stored record's house never changes, so a move is a copy and a delete.
  const createMoveChanges = async (
    collection,
    record,
    storedRecord,
    { added = [], removed = [] } = {},
  ) => {
    const kept = selectAttachmentsOf(store.getState(), record.id).filter(
      ({ id }) => !removed.some((attachment) => attachment.id === id),
    );
    // Two devices that move the same record derive the same id, so the server keeps one copy.
    const copyId = deriveId('move', record.id);
    return [
      ...(await createCopyChanges(collection, record, [...kept, ...added], copyId)),
      ...createDeleteChanges(collection, [storedRecord]),
    ];
  };

  return {
    createId: () => createId(),
    getCurrentInstant: () => clock.now().toISOString(),
    createAttachmentChanges,
    createSaveChanges,
    createCopyChanges,
    createDeleteChanges,

    saveRecord: async (collection, record, attachmentEdits) => {
      // Unlike the books, the engine still has a record whose house was deleted during the edit.
      const storedRecord = sync.getEngine().getRecord({ collection, id: record.id });
      const isMove =
        storedRecord && !storedRecord.deleted && storedRecord.houseId !== record.houseId;
      const changes = isMove
        ? await createMoveChanges(collection, record, storedRecord, attachmentEdits)
        : await createSaveChanges(collection, record, attachmentEdits);
      await sync.commit(changes);
    },

    deleteRecord: (collection, record) => sync.commit(createDeleteChanges(collection, [record])),
  };
};

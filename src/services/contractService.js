import { selectAttachmentsOf, selectRecord } from '../store/booksSelectors';
import { isPending } from '../sync/outbox';

// A queued deletion has no fields, so any attachment of the house may be the contract's.
const isEntryOfContract = (entry, { id, houseId }) => {
  if (entry.collection !== 'attachments') return entry.id === id;
  return entry.fields ? entry.fields.ownerId === id : entry.houseId === houseId && isPending(entry);
};

export const createContractService = ({ store, sync, server, records }) => {
  const getRecord = (collection, id) => selectRecord(store.getState(), collection, id);

  const listPhotos = (contract) =>
    selectAttachmentsOf(store.getState(), contract.id).filter(({ kind }) => kind === 'photo');

  /** Resolves once the server has `contract` and its attachments as this device shows them. */
  const waitUntilSynced = (contract) =>
    sync.waitUntilSynced((entry) => isEntryOfContract(entry, contract));

  // An earlier attempt may have saved some of the edits before its call failed.
  const saveScans = async (contract, { added, removed }) => {
    const isStored = ({ id }) => Boolean(getRecord('attachments', id));
    const newScans = added.filter((scan) => !isStored(scan));
    const changes = [
      ...records.createDeleteChanges('attachments', removed.filter(isStored)),
      ...(await records.createAttachmentChanges('contracts', contract, newScans)),
    ];
    if (changes.length > 0) await sync.commit(changes);
  };

  return {
    listPhotos,
    waitUntilSynced,

    /** Returns the draft as saved, with its new revision. */
    saveDraft: async (draft, photoEdits) => {
      const createdAt = draft.createdAt ?? records.getCurrentInstant();
      await records.saveRecord('contracts', { ...draft, createdAt }, photoEdits);
      return getRecord('contracts', draft.id);
    },

    /** Copies the terms and the photos. Returns the id of the new draft. */
    copyToDraft: async (contract) => {
      const draft = { ...contract, status: 'draft', createdAt: records.getCurrentInstant() };
      const changes = await records.createCopyChanges('contracts', draft, listPhotos(contract));
      await sync.commit(changes);
      return changes.find(({ collection }) => collection === 'contracts').record.id;
    },

    markSignedOnPaper: async (contract, { signedOn, scanEdits }) => {
      server.assertOnline();
      await saveScans(contract, scanEdits);
      await waitUntilSynced(contract);
      const input = { contractId: contract.id, revision: contract.revision, signedOn };
      await server.call('markSignedOnPaper', input, ['contracts']);
    },

    undoSignedOnPaper: (contract) =>
      server.call('undoSignedOnPaper', { contractId: contract.id }, ['contracts']),
  };
};

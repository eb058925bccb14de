import { createLease } from '../../domain/documents/lease/createLease';
import { listChangesBeforeStart } from '../../domain/tenancy/draftChanges';
import { addWriteOffAdjustments } from '../../domain/tenancy/writeOffs';
import {
  selectAttachmentsOf,
  selectBooks,
  selectProfile,
  selectRecord,
} from '../store/booksSelectors';
import { selectUser } from '../store/sessionSlice';
import { isPending } from '../sync/outbox';

const affectsLease = (entry, contract) => {
  if (entry.id === contract.id || entry.fields?.ownerId === contract.id) return true;
  // A queued deletion has no fields, so it does not say whose attachment it removes.
  const isAttachmentDeletion = entry.collection === 'attachments' && !entry.fields;
  const isPrintedRecord = entry.id === contract.houseId || entry.collection === 'profiles';
  return isPending(entry) && (isAttachmentDeletion || isPrintedRecord);
};

export const createContractService = ({ store, sync, server, records, attachments, documents }) => {
  const getRecord = (collection, id) => selectRecord(store.getState(), collection, id);

  const listPhotos = (contract) =>
    selectAttachmentsOf(store.getState(), contract.id).filter(({ kind }) => kind === 'photo');

  /** Resolves once the server has `contract` and all that its lease prints, as shown here. */
  const waitUntilSynced = (contract) =>
    sync.waitUntilSynced((entry) => affectsLease(entry, contract));

  const renderLease = async (contract, photos) => {
    const state = store.getState();
    const lease = createLease({
      contract,
      house: getRecord('houses', contract.houseId),
      landlord: { name: selectProfile(state).name, email: selectUser(state).email },
      photos: await Promise.all(photos.map(attachments.getBytes)),
    });
    return documents.renderPdf(lease);
  };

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
    renderLease,

    /** Resolves to the signed PDF, else to the PDF that was sent, else to a newly rendered one. */
    loadLeasePdf: (contract) => {
      const fileKey = contract.signedPdfKey ?? contract.pdfKey;
      return fileKey
        ? attachments.getBytes({ fileKey })
        : renderLease(contract, listPhotos(contract));
    },

    /** Also removes the tenancy changes and write-offs that the edited terms leave no rent for. */
    saveDraft: async (draft, photoEdits) => {
      const createdAt = draft.createdAt ?? records.getCurrentInstant();
      const books = selectBooks(store.getState());
      const changes = [
        ...(await records.createSaveChanges('contracts', { ...draft, createdAt }, photoEdits)),
        ...records.createDeleteChanges(
          'tenancyChanges',
          listChangesBeforeStart(draft, books.tenancyChanges),
        ),
      ];
      await sync.commit(addWriteOffAdjustments(books, changes));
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

import { PDF_MIME } from '../../domain/attachments/fileChecks';
import { AppError } from '../../domain/errors';
import { createFileKey } from '../../domain/files';
import { MAX_FILE_BYTES } from '../../domain/schemas/attachment';

const SIGNING_COLLECTIONS = ['contracts', 'signatures'];

export const createSigningService = ({ adapters: { createId, mediaStore }, server, contracts }) => {
  const callForContract = (name) => (contractId) =>
    server.call(name, { contractId }, SIGNING_COLLECTIONS);

  return {
    /** Resolves to `{ isSetUp }`. */
    getSetup: () => server.call('getSigningSetup'),

    /** The server refuses if `contract` or its photos differ from what this device has rendered. */
    sendForSigning: async (contract) => {
      server.assertOnline();
      await contracts.waitUntilSynced(contract);
      const photos = contracts.listPhotos(contract);
      const pdfBytes = await contracts.renderLease(contract, photos);
      // A phone's print engine may re-encode the photos at a larger size.
      if (pdfBytes.length > MAX_FILE_BYTES) throw new AppError('leaseTooLarge');
      const pdfKey = createFileKey(contract.houseId, createId());
      const photoIds = photos.map(({ id }) => id);
      const input = { contractId: contract.id, revision: contract.revision, photoIds, pdfKey };
      try {
        await mediaStore.put(pdfKey, pdfBytes, PDF_MIME);
        await server.call('createSigningOrder', input, SIGNING_COLLECTIONS);
      } catch (error) {
        // The server keeps a file that is in use, and its daily sweep removes one that this misses.
        mediaStore.remove(pdfKey).catch(() => {});
        throw error;
      }
    },

    /**
     * Makes the server ask the provider. Resolves to
     * `{ landlordUrl, link: { sentAt, expiresAt, isExpired } | null, isSignedCopyQueued }`.
     */
    refreshStatus: callForContract('getSigningStatus'),
    resendLink: callForContract('resendLink'),
    cancelSigning: callForContract('cancelContract'),
  };
};

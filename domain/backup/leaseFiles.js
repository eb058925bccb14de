import { PDF_MIME } from '../attachments/fileChecks.js';
import { deriveId } from '../ids.js';

const LEASE_KIND_BY_FIELD = { pdfKey: 'lease', signedPdfKey: 'signedLease' };

/** Describes the PDFs that contracts refer to like attachments, of kind 'lease' or 'signedLease'. */
export const listLeaseFiles = (contracts) =>
  contracts.flatMap((contract) =>
    Object.entries(LEASE_KIND_BY_FIELD)
      .filter(([field]) => contract[field])
      .map(([field, kind]) => ({
        id: deriveId(kind, contract.id),
        houseId: contract.houseId,
        ownerType: 'contract',
        ownerId: contract.id,
        kind,
        fileKey: contract[field],
        mime: PDF_MIME,
      })),
  );

// Expenses and depreciation items have no trigger, since undoing an import deletes thousands of
// records at once. The app deletes their attachments with them, and the sweep finds any it missed.
import { defineSchedule, defineTombstoneTrigger } from '../common/defineBackgroundFunctions.js';
import { removeUnusedFile } from '../files/removeUnusedFile.js';
import { tombstoneDependents } from './dependents.js';
import { sweepOrphans } from './sweepOrphans.js';

export const createCascadeFunctions = ({ db, clock }) => ({
  removeAttachmentFile: defineTombstoneTrigger('attachments', ({ authUserId, fileKey }) =>
    removeUnusedFile(db, authUserId, fileKey),
  ),

  deleteContractDependents: defineTombstoneTrigger('contracts', async (contract) => {
    await tombstoneDependents(db, 'contracts', contract);
    for (const fileKey of [contract.pdfKey, contract.signedPdfKey].filter(Boolean)) {
      await removeUnusedFile(db, contract.authUserId, fileKey);
    }
  }),

  sweepOrphans: defineSchedule('every day 04:00', () => sweepOrphans({ db, clock })),
});

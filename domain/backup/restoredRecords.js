import { HOUSE_RECORD_COLLECTIONS } from '../collections.js';
import { isAwaitingSignatures } from '../contracts/signingStateMachine.js';
import { createIdMapper } from '../idMapper.js';
import { deriveId } from '../ids.js';
import { isFiled } from '../tax/filingStatus.js';

/**
 * Maps a backup's ids to those of its restored copy. A record's id derives from its house's new
 * id, so a resumed restore computes the same ids, and a restore after a deletion different ones.
 */
export const createRestoreIdMapper = (backupBooks, houseIdBySourceId) => {
  const records = HOUSE_RECORD_COLLECTIONS.flatMap((collection) => backupBooks[collection]);
  const sourceHouseIdByRecordId = new Map();
  for (const { id, houseId, recurringRuleId } of records) {
    sourceHouseIdByRecordId.set(id, houseId);
    // A deleted rule is not in the backup, but its instances' ids derive from its id.
    if (recurringRuleId) sourceHouseIdByRecordId.set(recurringRuleId, houseId);
  }

  return createIdMapper(backupBooks, (id) => {
    if (houseIdBySourceId.has(id)) return houseIdBySourceId.get(id);
    const houseId = houseIdBySourceId.get(sourceHouseIdByRecordId.get(id));
    // An importId has no house: one import can span several.
    return deriveId('restore', houseId ?? backupBooks.createdAt, id);
  });
};

/** A backup can be edited, so it proves no e-ID signature, and its signing orders are gone. */
export const convertToRestoredContract = (contract) => {
  const { signingMethod, signedOn, pdfKey, signedPdfKey, ...fields } = contract;
  if (isAwaitingSignatures(contract.status)) return { ...fields, status: 'cancelled' };
  if (contract.status !== 'signed') return fields;
  return { ...fields, signingMethod: 'paper', signedOn: signedOn ?? contract.startDate };
};

/** Returns the filings that report one of the restored houses, with those houses' new ids. */
export const listRestoredFilings = (submissions, houseIdBySourceId) => {
  const { replaceIds } = createIdMapper({}, (id) => houseIdBySourceId.get(id) ?? id);
  return submissions
    .filter(isFiled)
    .filter(({ payload }) => payload.fastEiendom.some(({ id }) => houseIdBySourceId.has(id)))
    .map(replaceIds);
};

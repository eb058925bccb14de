import { listDrafts } from './createImportChanges.js';
import { IMPORTED_COLLECTIONS } from './listImports.js';
import { getMissingField } from './proposal.js';

/**
 * Returns what the included proposals would save: `rowCount`, `totals` as `{ collection, count,
 * amount }` for each collection that gains a record, and `linesByMissingField`.
 */
export const summarizeProposals = (proposals) => {
  const includedProposals = proposals.filter(({ isIncluded }) => isIncluded);
  const linesByMissingField = { house: [], name: [] };
  const totalByCollection = Object.fromEntries(
    IMPORTED_COLLECTIONS.map((collection) => [collection, { collection, count: 0, amount: 0 }]),
  );
  for (const proposal of includedProposals) {
    const missingField = getMissingField(proposal);
    if (missingField) linesByMissingField[missingField].push(proposal.line);
    for (const { collection, fields } of listDrafts(proposal)) {
      totalByCollection[collection].count += 1;
      totalByCollection[collection].amount += fields.amount ?? fields.totalPrice;
    }
  }
  return {
    rowCount: includedProposals.length,
    totals: Object.values(totalByCollection).filter(({ count }) => count > 0),
    linesByMissingField,
  };
};

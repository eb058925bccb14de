import { isInPeriod } from '../periods.js';
import { getTenancyTerms, listChanges } from './terms.js';

const listRentEvents = (terms) =>
  terms.rentChanges.map((change, index, changes) => ({
    change,
    type: change.indexRise ? 'indexRise' : 'rent',
    isInEffect:
      (terms.endDate === null || change.date <= terms.endDate) &&
      changes[index + 1]?.date !== change.date,
  }));

const listEndEvents = (contract, endChanges) =>
  endChanges.map((change, index) => {
    const endDate = index === 0 ? contract.endDate : endChanges[index - 1].date;
    const previousPeriod = { startDate: contract.startDate, endDate };
    return {
      change,
      type: change.date !== null && isInPeriod(change.date, previousPeriod) ? 'end' : 'extension',
      isInEffect: index === endChanges.length - 1,
    };
  });

/**
 * Returns `{ change, type, isInEffect }` for each change: rent changes by date, end changes in the
 * order made, then the settlement. `type` is 'rent', 'indexRise', 'end', 'extension' or 'settlement'.
 */
export const listTimelineEvents = (contract, tenancyChanges) => [
  ...listRentEvents(getTenancyTerms(contract, tenancyChanges)),
  ...listEndEvents(contract, listChanges(contract, tenancyChanges, 'end')),
  ...listChanges(contract, tenancyChanges, 'settlement').map((change) => ({
    change,
    type: 'settlement',
    isInEffect: true,
  })),
];

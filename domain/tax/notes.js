// Tax rules that the app does not compute, named where the books suggest that they may apply.
import { listYears } from '../periods.js';
import { getTaxSetting } from './taxSettings.js';

const MAINTENANCE_LOOKBACK_YEARS = 5;
// Skatteetaten queries a return with five or more let units and no business statement.
const BUSINESS_UNIT_COUNT = 5;
const OWN_HOME_USES = ['own_home_half', 'own_home_most'];

const wasUsedByOwner = (house, year) =>
  listYears(year - MAINTENANCE_LOOKBACK_YEARS, year - 1).some(
    (earlierYear) => getTaxSetting(house, earlierYear).use !== 'rental',
  );

const PREDICATE_BY_HOUSE_NOTE = {
  // Skatteloven § 7-10
  maintenanceAfterTaxFreeYears: ({ house, lines, report }, year) =>
    report.ordinary !== null &&
    wasUsedByOwner(house, year) &&
    lines.some(({ category }) => category === 'maintenance'),
  sharedCosts: ({ report }) => report.ordinary !== null && OWN_HOME_USES.includes(report.use),
  shortAndLongLetting: ({ report }) =>
    OWN_HOME_USES.includes(report.use) && report.shortIncome > 0 && report.longIncome > 0,
};

const mayBeBusiness = (houseYears) => {
  const tenants = houseYears.flatMap(({ elements }) =>
    elements.flatMap((element) => element.leietaker ?? []),
  );
  return (
    tenants.length >= BUSINESS_UNIT_COUNT ||
    houseYears.some(({ report }) => report.use === 'rental' && report.shortIncome > 0)
  );
};

/** Returns `[{ code, houseId }]`. `houseId` is null for a note about the letting as a whole. */
export const listNotes = (houseYears, year) => {
  const houseNotes = houseYears.flatMap((houseYear) =>
    Object.entries(PREDICATE_BY_HOUSE_NOTE)
      .filter(([, mayApply]) => mayApply(houseYear, year))
      .map(([code]) => ({ code, houseId: houseYear.house.id })),
  );
  return mayBeBusiness(houseYears)
    ? [...houseNotes, { code: 'lettingAsBusiness', houseId: null }]
    : houseNotes;
};

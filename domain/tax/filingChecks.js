// A check asks the landlord to review something. It never prevents filing.
import { addMonths } from '../days.js';
import { convertKronerToOre, sumAmounts } from '../money.js';
import { filterLines } from '../report/filterLines.js';
import { getYearPeriod, intersectPeriods, isInPeriod } from '../periods.js';
import { sortBy } from '../sortBy.js';
import { computeCoveredDamage, findSettlement } from '../tenancy/settlement.js';
import { getTenancyTerms, isSigned } from '../tenancy/terms.js';
import { COST_FIELD_BY_CATEGORY } from './categories.js';
import { DECLINING_BALANCE_PERCENT, getRates } from './rates.js';

const UNSIGNED_STATUSES = ['draft', 'sent', 'partially_signed'];
const REPAIR_CATEGORIES = ['maintenance', 'cleaning'];
const REPAIR_MARGIN_MONTHS = 6;

// Skatteetaten's own checks of a rental element. `limit` is in kroner.
const COST_CHECKS = [
  {
    code: 'costsNeedDocumentation',
    fields: [COST_FIELD_BY_CATEGORY.maintenance, COST_FIELD_BY_CATEGORY.other],
    limit: 150_000,
  },
  { code: 'commonCostsHigh', fields: [COST_FIELD_BY_CATEGORY.common_costs], limit: 60_000 },
  { code: 'insuranceHigh', fields: [COST_FIELD_BY_CATEGORY.insurance], limit: 30_000 },
];

const checkReceipts = ({ lines, report }, attachmentOwnerIds) => {
  if (!report.ordinary) return [];
  const linesWithoutReceipt = filterLines(
    lines,
    { kind: 'expense', receipt: 'missing' },
    attachmentOwnerIds,
  );
  if (linesWithoutReceipt.length === 0) return [];
  const recordIds = linesWithoutReceipt.map(({ recordId }) => recordId).sort();
  return [{ code: 'expensesWithoutReceipt', recordIds, amount: sumAmounts(linesWithoutReceipt) }];
};

const checkOverlaps = (contracts, tenancyChanges, yearPeriod) => {
  const tenancies = contracts
    .filter(isSigned)
    .map((contract) => ({
      id: contract.id,
      period: intersectPeriods(getTenancyTerms(contract, tenancyChanges), yearPeriod),
    }))
    .filter(({ period }) => period);
  const overlapsAnother = (tenancy) =>
    tenancies.some((other) => other !== tenancy && intersectPeriods(tenancy.period, other.period));
  const recordIds = tenancies.filter(overlapsAnother).map(({ id }) => id);
  return recordIds.length > 0 ? [{ code: 'overlappingLeases', recordIds }] : [];
};

const checkUnsignedContracts = (contracts, yearPeriod) => {
  const recordIds = contracts
    .filter(({ status }) => UNSIGNED_STATUSES.includes(status))
    .filter((contract) => intersectPeriods(getTenancyTerms(contract, []), yearPeriod))
    .map(({ id }) => id);
  return recordIds.length > 0 ? [{ code: 'unsignedContracts', recordIds }] : [];
};

// A repair that the deposit paid for is not deductible, and only the landlord knows which it is.
const checkRepairs = ({ lines, report }, contracts, tenancyChanges) => {
  if (!report.ordinary) return [];
  const hasRepairNear = (day) => {
    const period = {
      startDate: addMonths(day, -REPAIR_MARGIN_MONTHS),
      endDate: addMonths(day, REPAIR_MARGIN_MONTHS),
    };
    return lines.some(
      ({ category, date }) => REPAIR_CATEGORIES.includes(category) && isInPeriod(date, period),
    );
  };
  const amount = sumAmounts(contracts, (contract) => {
    const settlement = findSettlement(contract, tenancyChanges);
    if (!settlement || !hasRepairNear(settlement.date)) return 0;
    return computeCoveredDamage(contract.deposit, settlement);
  });
  return amount > 0 ? [{ code: 'repairsPaidByDeposit', amount }] : [];
};

const checkCosts = ({ kostnaderVedUtleie: costs = {} }) =>
  COST_CHECKS.map(({ code, fields, limit }) => ({
    code,
    amount: convertKronerToOre(sumAmounts(fields, (field) => costs[field] ?? 0)),
    limit: convertKronerToOre(limit),
  })).filter(({ amount, limit }) => amount > limit);

// Several small items on straight line can stay under the legal ceiling and still need a rate that
// the return does not allow for a balance of their size.
const checkDepreciationRate = ({ avskrivningAvAnleggsmiddel: depreciation }, year) => {
  if (!depreciation || depreciation.avskrivningssats <= DECLINING_BALANCE_PERCENT) return [];
  const basis = convertKronerToOre(depreciation.inngaaendeVerdi + depreciation.anskaffelseskost);
  if (basis < getRates(year).furnitureLimit) return [];
  return [{ code: 'depreciationRateHigh', percent: depreciation.avskrivningssats }];
};

/** Returns `[{ code, houseId, recordIds?, amount?, limit?, percent? }]`, with amounts in øre. */
export const listFilingChecks = (books, houseYears, year) => {
  const yearPeriod = getYearPeriod(year);
  const attachmentOwnerIds = new Set(books.attachments.map(({ ownerId }) => ownerId));
  const allContracts = sortBy(books.contracts, 'startDate', 'id');

  return houseYears.flatMap((houseYear) => {
    const { house, elements } = houseYear;
    const contracts = allContracts.filter(({ houseId }) => houseId === house.id);
    return [
      ...checkReceipts(houseYear, attachmentOwnerIds),
      ...checkOverlaps(contracts, books.tenancyChanges, yearPeriod),
      ...checkUnsignedContracts(contracts, yearPeriod),
      ...checkRepairs(houseYear, contracts, books.tenancyChanges),
      ...elements.flatMap(checkCosts),
      ...elements.flatMap((element) => checkDepreciationRate(element, year)),
    ].map((check) => ({ ...check, houseId: house.id }));
  });
};

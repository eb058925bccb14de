// A rental element is one `fastEiendomSomUtleieobjekt`, in whole kroner, for the whole house.
import { convertOreToWholeKroner, sumAmounts } from '../money.js';
import { sortBy } from '../sortBy.js';
import { COST_FIELD_BY_CATEGORY } from './categories.js';
import { buildDepreciationElement } from './depreciationElement.js';
import { applyShare } from './houseTax.js';
import { COST_FIELDS, RENTAL_TYPE_BY_METHOD } from './returnFields.js';

/** The return has one field for a profit and another for a loss, both non-negative. */
export const createResultField = (result) =>
  result < 0 ? { underskuddForAndel: -result } : { nettoLeieinntektForAndel: result };

export const getSignedResult = (element) =>
  element.nettoLeieinntektForAndel ?? -element.underskuddForAndel;

const getCostFieldName = (line) =>
  COST_FIELD_BY_CATEGORY[line.method === 'immediate' ? 'other' : line.category];

const listCosts = (lines) =>
  COST_FIELDS.map(({ name }) => {
    const costLines = lines.filter((line) => getCostFieldName(line) === name);
    return { name, amount: convertOreToWholeKroner(sumAmounts(costLines)) };
  }).filter(({ amount }) => amount !== 0);

const listTenants = ({ lines, report }) => {
  const rentLines = lines.filter(
    (line) => line.collection === 'contracts' && (report.use === 'rental' || !line.isShort),
  );
  // A tenant whose lease was renewed during the year is listed once.
  const contractIdByName = new Map(
    sortBy(rentLines, 'label', 'recordId').map((line) => [line.label, line.recordId]),
  );
  return [...contractIdByName].map(([name, id]) => ({ id, navn: name }));
};

const buildOrdinaryElement = (books, houseYear, year) => {
  const { house, lines, report } = houseYear;
  if (!report.ordinary) return null;

  const income = convertOreToWholeKroner(report.ordinary.income);
  const costs = listCosts(lines);
  const depreciation = buildDepreciationElement(books, houseYear, year);
  if (income === 0 && costs.length === 0 && !depreciation) return null;

  const ordinaryResult = income - sumAmounts(costs) - (depreciation?.avskrivning ?? 0);
  return {
    id: `${house.id}-ordinary`,
    utleietype: RENTAL_TYPE_BY_METHOD.ordinary,
    leietaker: listTenants(houseYear),
    kostnaderVedUtleie: Object.fromEntries(costs.map(({ name, amount }) => [name, amount])),
    bruttoLeieinntektVedRegnskapsbehandletUtleie: income,
    andelAvNettoLeieinntektEllerUnderskudd: report.sharePercent,
    ...createResultField(applyShare({ ordinaryResult }, report.sharePercent)),
    ...(depreciation && {
      avskrivningAvAnleggsmiddel: depreciation,
      samletAvskrivning: depreciation.avskrivning,
    }),
  };
};

const buildStandardElement = ({ house, report }) => {
  if (!report.standard?.excess) return null;

  const standardExcess = convertOreToWholeKroner(report.standard.excess);
  return {
    id: `${house.id}-standard`,
    utleietype: RENTAL_TYPE_BY_METHOD.standard,
    benytterEiendommenSelvSomFritidseiendom: report.use === 'own_holiday_home',
    bruttoLeieinntektVedSjablongbehandletUtleie: convertOreToWholeKroner(report.standard.income),
    andelAvNettoLeieinntektEllerUnderskudd: report.sharePercent,
    ...createResultField(applyShare({ standardExcess }, report.sharePercent)),
  };
};

/** Returns one element for each tax method under which the house has something to report. */
export const buildRentalElements = (books, houseYear, year) => {
  if (houseYear.report.sharePercent === 0) return [];
  const elements = [buildOrdinaryElement(books, houseYear, year), buildStandardElement(houseYear)];
  return elements.filter(Boolean);
};

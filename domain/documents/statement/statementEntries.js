// The annual statement and the CSV list the same entries. `locale` is `{ t, language }`.
import { formatMoney } from '../../format.js';
import { filterByYear, isInPeriod } from '../../periods.js';
import { sortBy } from '../../sortBy.js';
import { listYearLines } from '../../report/yearLines.js';
import { getTenancyTerms, isSigned } from '../../tenancy/terms.js';

export const TEXT_KEY_BY_AMOUNT_KIND = {
  income: 'figures.income',
  expense: 'figures.expenses',
  depreciation: 'figures.depreciation',
  nonDeductible: 'finances.notDeducted',
};

const getTypeTextKey = ({ kind, category, collection, method }) => {
  if (category) return `categories.${category}`;
  return `statement.entryTypes.${kind === 'income' ? collection : method}`;
};

const listTenancyEntries = (contract, tenancyChanges, { t, language }) => {
  const terms = getTenancyTerms(contract, tenancyChanges);
  // Of several rent changes for one day, the last one applies.
  const rentByDay = new Map(terms.rentChanges.map(({ date, monthlyRent }) => [date, monthlyRent]));
  const changes = [...rentByDay]
    .filter(([date]) => isInPeriod(date, terms))
    .map(([date, rent]) => ({
      date,
      type: t('statement.rentChange', { rent: formatMoney(rent, language) }),
    }));
  if (terms.endDate && terms.endDate !== contract.endDate) {
    changes.push({ date: terms.endDate, type: t('statement.endChange') });
  }
  const { houseId, tenantName } = contract;
  return changes.map((change) => ({ ...change, kind: 'change', houseId, label: tenantName }));
};

/**
 * Returns the year's lines, oldest first, each with a translated `type`. A change of rent or end
 * date is an entry of kind 'change' without an amount, since the rent lines already reflect it.
 */
export const listStatementEntries = (books, year, locale) => {
  const changeEntries = books.contracts
    .filter(isSigned)
    .flatMap((contract) => listTenancyEntries(contract, books.tenancyChanges, locale));
  const lineEntries = listYearLines(books, { year }).map((line) => ({
    ...line,
    type: locale.t(getTypeTextKey(line)),
  }));
  return sortBy([...filterByYear(changeEntries, year), ...lineEntries], 'date');
};

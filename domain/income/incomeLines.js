import { countDaysBetween } from '../days.js';
import { filterByYear, getYearPeriod, intersectPeriods } from '../periods.js';
import { getTenancyTerms, isSigned } from '../tenancy/terms.js';
import { listMonthlyRents } from './monthlyRent.js';
import { getStayPeriod, listStayAmounts } from './stayIncome.js';

const MIN_LONG_LETTING_DAYS = 30;

const isShortLetting = ({ startDate, endDate }) =>
  endDate !== null && countDaysBetween(startDate, endDate) + 1 < MIN_LONG_LETTING_DAYS;

const createIncomeLines = (amounts, { collection, record, label, isShort }) =>
  amounts.map(({ date, amount }) => ({
    kind: 'income',
    date,
    amount,
    houseId: record.houseId,
    collection,
    recordId: record.id,
    label,
    isShort,
  }));

const listContractLines = (contract, tenancyChanges, year) => {
  const terms = getTenancyTerms(contract, tenancyChanges);
  return createIncomeLines(listMonthlyRents(terms, year), {
    collection: 'contracts',
    record: contract,
    label: contract.tenantName,
    isShort: isShortLetting(terms),
  });
};

const listStayLines = (stay, year) =>
  createIncomeLines(listStayAmounts(stay, year), {
    collection: 'shortTermRentals',
    record: stay,
    label: stay.guestName,
    isShort: isShortLetting(getStayPeriod(stay)),
  });

const listOtherIncomeLines = (otherIncome) =>
  createIncomeLines([otherIncome], {
    collection: 'otherIncomes',
    record: otherIncome,
    label: otherIncome.text,
    isShort: false,
  });

/** Returns the income earned in `year`, paid or not. `isShort` marks a letting under 30 days. */
export const listIncomeLines = (books, year) => {
  const yearPeriod = getYearPeriod(year);
  return [
    ...books.contracts
      .filter(isSigned)
      .flatMap((contract) => listContractLines(contract, books.tenancyChanges, year)),
    ...books.shortTermRentals
      .filter((stay) => intersectPeriods(stay, yearPeriod))
      .flatMap((stay) => listStayLines(stay, year)),
    ...filterByYear(books.otherIncomes, year).flatMap(listOtherIncomeLines),
  ];
};

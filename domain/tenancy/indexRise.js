// Husleieloven § 4-2: rent may follow the consumer price index once a year, on a month's notice.
import BigNumber from 'bignumber.js';

import { addDays, addMonths, getLastDayOfMonth, MONTHS_PER_YEAR } from '../days.js';
import { convertKronerToOre, ORE_PER_KRONE } from '../money.js';
import { isInPeriod } from '../periods.js';
import { getContractTerms } from '../schemas/contract.js';

const NOTICE_MONTHS = 1;
// One month more than the notice, so that the letter can be sent in time for the anniversary.
const REMINDER_MONTHS = 2;

/**
 * Returns `{ date, monthlyRent }` of the rent that a rise starts from: the last one set, a
 * scheduled one included, or with `beforeDay` the last one set before that day.
 */
export const getBaseRent = (terms, beforeDay) => {
  const change = terms.rentChanges.findLast(
    ({ date }) => isInPeriod(date, terms) && (!beforeDay || date < beforeDay),
  );
  return {
    date: change?.date ?? terms.startDate,
    monthlyRent: change?.monthlyRent ?? terms.monthlyRent,
  };
};

const getAnniversary = (baseRent) => addMonths(baseRent.date, MONTHS_PER_YEAR);

export const getEarliestRiseDate = (baseRent, noticeDate) => {
  const anniversary = getAnniversary(baseRent);
  const endOfNotice = addMonths(noticeDate, NOTICE_MONTHS);
  return anniversary > endOfNotice ? anniversary : endOfNotice;
};

/** Returns the first lawful day that starts a month, so that no month has two rents. */
export const suggestRiseDate = (baseRent, noticeDate) => {
  const lastDayOfOldRent = addDays(getEarliestRiseDate(baseRent, noticeDate), -1);
  return addDays(getLastDayOfMonth(lastDayOfOldRent), 1);
};

/** Returns monthlyRent × newIndex ÷ oldIndex, rounded down to whole kroner. */
export const computeMaxRent = (monthlyRent, { oldIndex, newIndex }) =>
  convertKronerToOre(
    new BigNumber(monthlyRent)
      .times(newIndex)
      .dividedToIntegerBy(new BigNumber(oldIndex).times(ORE_PER_KRONE))
      .toNumber(),
  );

/** Returns the change of the index in percent, rounded to two decimals for display. */
export const computeIndexChangePercent = ({ oldIndex, newIndex }) =>
  new BigNumber(newIndex)
    .minus(oldIndex)
    .times(100)
    .dividedBy(oldIndex)
    .decimalPlaces(2)
    .toNumber();

/** Returns whether the lease allows a rise that can still take effect before the tenancy ends. */
export const canScheduleIndexRise = (contract, terms, today) =>
  getContractTerms(contract).hasIndexRises &&
  isInPeriod(getEarliestRiseDate(getBaseRent(terms), today), terms);

/** Returns whether it is time to give notice of a rise. */
export const isIndexRiseDue = (contract, terms, today) =>
  canScheduleIndexRise(contract, terms, today) &&
  getAnniversary(getBaseRent(terms)) <= addMonths(today, REMINDER_MONTHS);

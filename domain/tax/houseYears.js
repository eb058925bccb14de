import { sortBy } from '../sortBy.js';
import { groupYearLinesByHouse } from '../report/yearLines.js';
import { computeHouseReport } from '../report/yearReport.js';
import { buildRentalElements } from './rentalElements.js';

/** Returns `{ house, lines, report, elements }` for each house, ordered by name and then id. */
export const listHouseYears = (books, year) => {
  const houses = sortBy(books.houses, 'name', 'id');
  return groupYearLinesByHouse({ ...books, houses }, { year }).map((group) => {
    const houseYear = { ...group, report: computeHouseReport(books, group, year) };
    return { ...houseYear, elements: buildRentalElements(books, houseYear, year) };
  });
};

export const isReported = (houseYear) => houseYear.elements.length > 0;

import { formatAmount } from '../../domain/format.js';
import { prepareTaxReturn } from '../../domain/tax/taxReturn.js';
import { readBooksFile } from './booksFile.js';
import { buildReturnXml, FIRST_SCHEMA_YEAR } from './returnXml.js';

const REASON_BY_BLOCKER = {
  restoreIncomplete: 'A house is only partly restored.',
  taxIdMissing: 'The tax ID (profile.taxId) is missing or invalid.',
  nothingToReport: 'There is nothing to report: no taxable letting and no deductible cost.',
  yearNotStarted: 'The year has not started.',
  incomeNegative: 'A house has negative income.',
};

const describeCeilingSwitch = ({ houseId, straightLine, ceiling }, books, year) => {
  const { name } = books.houses.find(({ id }) => id === houseId);
  return (
    `Straight-line depreciation for "${name}" is ${formatAmount(straightLine, 'en')} kr, above ` +
    `the legal ceiling of ${formatAmount(ceiling, 'en')} kr. ` +
    `Switch to the declining balance by setting its decliningFromYear to ${year}.`
  );
};

export const runReturnCommand = async (filePath, { year, today }) => {
  if (year < FIRST_SCHEMA_YEAR) {
    throw new Error(`--year must be ${FIRST_SCHEMA_YEAR} or later for a return, received ${year}.`);
  }
  const books = await readBooksFile(filePath);
  const taxReturn = prepareTaxReturn(books, { year, formType: 'rental_attachment', today });
  const reasons = [
    ...taxReturn.blockers.map((blocker) => REASON_BY_BLOCKER[blocker]),
    ...taxReturn.ceilingSwitches.map((offer) => describeCeilingSwitch(offer, books, year)),
  ];
  if (reasons.length > 0) {
    throw new Error([`Cannot build the return for ${year}:`, ...reasons].join('\n  '));
  }
  return { output: buildReturnXml(taxReturn.payload) };
};

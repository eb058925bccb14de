import { splitWords } from '../words.js';
import { COLUMN_NAMES } from './columnNames.js';
import { hasAnyRole, hasExpenseRole } from './columnRoles.js';

const MAX_NAME_LENGTH = 60;
const NOK_SUFFIX = /[\s_(,[]+(?:in? )?(?:nok|kr|kroner)\W*$/i;

/** Maps 'Beløp (kr)', 'BELOP' and 'beloep' to the same key. */
const normalizeName = (name) => splitWords(name.trim().replace(NOK_SUFFIX, '')).join('');

const indexColumnNames = () => {
  const matchesByName = new Map();
  for (const [role, names] of Object.entries(COLUMN_NAMES)) {
    for (const [rank, name] of names.split(',').map(normalizeName).entries()) {
      matchesByName.set(name, [...(matchesByName.get(name) ?? []), { role, rank }]);
    }
  }
  return matchesByName;
};

const MATCHES_BY_NAME = indexColumnNames();

const isName = (cell) => typeof cell === 'string' && cell !== '' && cell.length <= MAX_NAME_LENGTH;

const findMatches = (cell) => (isName(cell) && MATCHES_BY_NAME.get(normalizeName(cell))) || [];

// "Utgift" is money out beside "Inntekt", a description beside "Beløp", and otherwise the amount.
const resolveCostRole = (columns) => {
  if (hasAnyRole(columns, ['moneyIn'])) return 'moneyOut';
  if (hasAnyRole(columns, ['amount', 'moneyOut'])) return 'text';
  return hasExpenseRole(columns) ? 'amount' : 'moneyOut';
};

/** Between equal names, 'Beløp (NOK)' precedes 'Beløp'. Returns undefined for a remaining tie. */
const selectColumnIndex = (candidates, cells) => {
  const bestRank = Math.min(...candidates.map(({ rank }) => rank));
  const indexes = candidates.filter(({ rank }) => rank === bestRank).map(({ index }) => index);
  if (indexes.length === 1) return indexes[0];
  const nokIndexes = indexes.filter((index) => NOK_SUFFIX.test(cells[index]));
  return nokIndexes.length === 1 ? nokIndexes[0] : undefined;
};

// Under "Beløp, Mva, Totalt" the first amount excludes VAT, which a landlord cannot reclaim.
const preferGrossAmount = ({ vat, ...columns }, amountCandidates) => {
  const isNetAmount =
    columns.amount === vat - 1 && amountCandidates.some(({ index }) => index === vat + 1);
  return isNetAmount ? { ...columns, amount: vat + 1 } : columns;
};

/** Returns the `columns` that the header `cells` name unambiguously. */
export const matchColumns = (cells) => {
  const candidatesByRole = {};
  cells.forEach((cell, index) => {
    for (const { role, rank } of findMatches(cell)) {
      candidatesByRole[role] ??= [];
      candidatesByRole[role].push({ index, rank });
    }
  });
  const matchedColumns = Object.fromEntries(
    Object.entries(candidatesByRole)
      .map(([role, candidates]) => [role, selectColumnIndex(candidates, cells)])
      .filter(([, index]) => index !== undefined),
  );
  const { cost, ...columns } = preferGrossAmount(matchedColumns, candidatesByRole.amount);
  return cost === undefined ? columns : { [resolveCostRole(columns)]: cost, ...columns };
};

// Skatteloven § 7-2: the owner's use of a house decides how its rent is taxed.
import { convertKronerToOre, ORE_PER_KRONE, scaleAmount } from '../money.js';
import { STANDARD_METHOD_PERCENT } from './rates.js';

/** Assigns the income to tax methods. Costs are deducted only under the ordinary method. */
const splitIncome = (use, { longIncome, shortIncome }, { ownHomeLimit }) => {
  switch (use) {
    case 'rental':
      return { ordinary: longIncome + shortIncome };
    case 'own_home_half':
      return { taxFree: longIncome, standard: shortIncome };
    case 'own_home_most':
      return longIncome > ownHomeLimit
        ? { ordinary: longIncome, standard: shortIncome }
        : { taxFree: longIncome, standard: shortIncome };
    case 'own_holiday_home':
      return { standard: longIncome + shortIncome };
    default:
      throw new RangeError(`use must be one of HOUSE_USES, received ${use}`);
  }
};

const applyOrdinaryMethod = (income, { expenses, depreciation }) => ({
  income,
  expenses,
  depreciation,
  result: income - expenses - depreciation,
});

const applyStandardMethod = (income, { allowance }) => {
  const excess = Math.max(0, income - allowance);
  const percent = STANDARD_METHOD_PERCENT;
  return { income, allowance, excess, percent, result: scaleAmount(excess, percent, 100) };
};

const describeTaxFreeIncome = (income, use, { ownHomeLimit }) =>
  use === 'own_home_half'
    ? { income, reason: 'ownHomeHalf', limit: null }
    : { income, reason: 'withinOwnHomeLimit', limit: ownHomeLimit };

/** Returns (ordinaryResult + 85% of standardExcess) × the share, rounded once. */
export const applyShare = ({ ordinaryResult = 0, standardExcess = 0 }, sharePercent) =>
  sharePercent === 100 && standardExcess === 0
    ? ordinaryResult
    : scaleAmount(
        ordinaryResult * 100 + standardExcess * STANDARD_METHOD_PERCENT,
        sharePercent,
        100 * 100,
      );

/**
 * Returns the owner's `taxable` amount and its parts for the whole house: `ordinary`, `standard`
 * and `taxFree`, each null where it does not apply.
 */
export const computeHouseTax = (totals, { use, sharePercent }, rates) => {
  const incomes = splitIncome(use, totals, rates);
  const ordinary = 'ordinary' in incomes ? applyOrdinaryMethod(incomes.ordinary, totals) : null;
  const standard = incomes.standard ? applyStandardMethod(incomes.standard, rates) : null;
  const taxFree = incomes.taxFree ? describeTaxFreeIncome(incomes.taxFree, use, rates) : null;
  const taxable = applyShare(
    { ordinaryResult: ordinary?.result, standardExcess: standard?.excess },
    sharePercent,
  );
  return { ordinary, standard, taxFree, taxable };
};

/** Returns the tax in øre, rounded half up to whole kroner. A loss gives 0. */
export const computeTaxDue = (taxable, taxRate) =>
  convertKronerToOre(scaleAmount(Math.max(0, taxable), taxRate, ORE_PER_KRONE));

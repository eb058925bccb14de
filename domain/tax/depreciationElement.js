import { computeDepreciationBasis } from '../depreciation/houseDepreciation.js';
import { convertOreToWholeKroner, scaleAmount, sumAmounts } from '../money.js';

const MAX_RATE_DECIMALS = 10;

/**
 * Skatteetaten derives the charge from the basis and a rate, so straight line is reported as the
 * percentage with the fewest decimals that reproduces `charge`.
 */
const findEquivalentPercent = (charge, basis) => {
  let percent;
  for (let decimals = 0; decimals <= MAX_RATE_DECIMALS; decimals += 1) {
    percent = Number(((charge / basis) * 100).toFixed(decimals));
    if (scaleAmount(basis, percent, 100) === charge) break;
  }
  return percent;
};

/** Returns a house's `avskrivningAvAnleggsmiddel` in whole kroner, or null without a charge. */
export const buildDepreciationElement = (books, { house, lines }, year) => {
  const chargeLines = lines.filter(
    ({ kind, method }) => kind === 'depreciation' && method !== 'immediate',
  );
  const charge = convertOreToWholeKroner(sumAmounts(chargeLines));
  if (charge === 0) return null;

  const basis = computeDepreciationBasis(books, house, year);
  // Rounding the sum, not each term, makes a fully charged balance close at exactly 0.
  const balance = convertOreToWholeKroner(basis.openingValue + basis.purchases);
  const openingValue = convertOreToWholeKroner(basis.openingValue);
  return {
    id: `${house.id}-depreciation`,
    saldogruppe: 'd',
    anskaffelseskost: balance - openingValue,
    inngaaendeVerdi: openingValue,
    utgaaendeVerdi: balance - charge,
    avskrivningssats: basis.percent ?? findEquivalentPercent(charge, balance),
    avskrivning: charge,
  };
};

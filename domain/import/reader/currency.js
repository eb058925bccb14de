import { getCellText } from './cells.js';

const NOK = /^(?:nok|n?kr|(?:norske )?kroner)\.?$/i;
const NOK_IN_HEADER = /\bnok\b/i;
const FOREIGN_CURRENCY =
  /[€$£¥₹]|(?:^|[^a-z])(?:euro?|usd|gbp|sek|dkk|isk|chf|pln|czk|cad|aud|jpy|thb)(?![a-z])/i;

export const hasForeignCurrency = (text) => FOREIGN_CURRENCY.test(text);

/** Returns a function from a row to the text that names its foreign currency, if it has one. */
export const createForeignCurrencyFinder = ({ header, columns }, amountRoles) => {
  const amountHeaders = amountRoles.map((role) => getCellText(header, columns[role]));
  const foreignHeader = amountHeaders.find(hasForeignCurrency);
  if (foreignHeader) return () => foreignHeader;

  // On a card statement the currency column describes the original amount, not the booked one.
  const isConverted =
    columns.foreignAmount !== undefined || amountHeaders.some((text) => NOK_IN_HEADER.test(text));
  return (row) => {
    const currency = getCellText(row, columns.currency);
    return isConverted || currency === '' || NOK.test(currency) ? undefined : currency;
  };
};

import { formatAccountNumber, formatMoney, formatMonth } from '../../format.js';
import { getContractTerms } from '../../schemas/contract.js';
import { getHomeLabel } from '../homeLabel.js';
import { LETTER_TEXTS_BY_LANGUAGE } from './texts.js';

const formatOwedPeriod = (ledger, language) => {
  const monthNames = ledger.months
    .filter(({ owed }) => owed > 0)
    .map(({ month }) => formatMonth(month, language));
  return monthNames.length === 1 ? monthNames[0] : `${monthNames[0]} – ${monthNames.at(-1)}`;
};

/** Returns a plain-text reminder of `ledger.owed`, in the language of the lease. */
export const createReminder = ({ contract, house, landlord, ledger }) => {
  const { language, rentAccount } = getContractTerms(contract);
  const { reminder, formatClosing } = LETTER_TEXTS_BY_LANGUAGE[language];
  const claim = reminder.formatClaim({
    amount: formatMoney(ledger.owed, language),
    home: getHomeLabel(house),
    period: formatOwedPeriod(ledger, language),
  });
  const request = reminder.formatRequest(rentAccount && formatAccountNumber(rentAccount));
  return [
    reminder.formatGreeting(contract.tenantName),
    `${claim} ${request}`,
    formatClosing(landlord.name),
  ].join('\n\n');
};

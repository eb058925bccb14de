import { removeSeparators } from '../../identifiers.js';
import { getCellText, hasValue } from './cells.js';

const ACCOUNT_NUMBER = /^\d{4}[ .]?\d\d[ .]?\d{5}$/;

const isAccountNumber = (text) => ACCOUNT_NUMBER.test(text);

const isName = (text) => text !== '' && !isAccountNumber(text);

/** Returns a transaction's `text` and its hints. A field that the row lacks is ''. */
export const readTransactionText = (row, columns, isMoneyOut) => {
  const getText = (role) => getCellText(row, columns[role]);
  // Banks put a name or an account number under the same header.
  const partyTexts = isMoneyOut
    ? ['supplier', 'counterparty', 'recipient', 'recipientAccount'].map(getText)
    : ['supplier', 'counterparty', 'sender', 'senderAccount'].map(getText);
  const counterparty = partyTexts.find(isName) ?? '';
  const description = getText('text');
  const text =
    getText('supplier') ||
    description ||
    counterparty ||
    (['message', 'recipient', 'sender', 'category', 'type'].map(getText).find(hasValue) ?? '');

  return {
    text,
    counterparty,
    counterpartyAccount: removeSeparators(partyTexts.find(isAccountNumber) ?? ''),
    message: [description, getText('message')].filter((part) => part && part !== text).join(' '),
    category: getText('category'),
    house: getText('house'),
  };
};

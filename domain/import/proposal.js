import { MAX_NAME_LENGTH } from '../schemas/fields.js';
import { truncateText } from '../text.js';

/**
 * A proposal says what one row of a file becomes. `type` is 'expense', 'payment', 'otherIncome' or
 * 'stay', or null for money in that has no type yet. `reason` is the code for why the row is left
 * out by default; it stays set if the user includes the row.
 */
export const createProposal = ({
  row,
  importKey,
  type,
  name,
  date,
  amount,
  houseId,
  category = null,
  contractId = null,
  reason = null,
  duplicateOf,
  feeDuplicateOf = null,
}) => ({
  line: row.line,
  row,
  importKey,
  type,
  name: truncateText(name, MAX_NAME_LENGTH),
  date,
  amount,
  houseId,
  category,
  contractId,
  isIncluded: reason === null,
  reason,
  duplicateOf,
  feeDuplicateOf,
});

/** Tells whether the proposal is a transaction that can become a payment or other income. */
export const isMoneyIn = ({ type }) => type !== 'expense' && type !== 'stay';

/** Returns 'house' or 'name' if the user must supply it before the import, and otherwise null. */
export const getMissingField = ({ isIncluded, type, houseId, name }) => {
  if (!isIncluded) return null;
  if (houseId === null) return 'house';
  return type !== 'payment' && name.trim() === '' ? 'name' : null;
};

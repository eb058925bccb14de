import { getCell, getCellText } from './cells.js';
import {
  createAmountReader,
  createDateReader,
  listQuestions,
  readValues,
} from './columnFormats.js';
import { hasAnyRole, hasExpenseRole } from './columnRoles.js';
import { createForeignCurrencyFinder } from './currency.js';
import { readTransactionText } from './transactionText.js';

const DIRECTION_IN = /^(?:inn?|inntekt|innbetaling|innskudd|income|kreditt?|credit|cr?|k)$/i;
const DIRECTION_OUT = /^(?:ut|out|utgift|kostnad|utbetaling|uttak|expense|deb[ei]t|dr?)$/i;

// Beside a pair of in and out columns, a column such as "Sum" is a running balance.
const selectAmountRoles = (columns) => {
  const roles = ['moneyIn', 'moneyOut'].filter((role) => columns[role] !== undefined);
  return roles.length === 2 || columns.amount === undefined ? roles : ['amount'];
};

const countSigns = (rows, reader) => {
  const amounts = rows.map((row) => reader.readCell(row).value);
  return {
    negativeCount: amounts.filter((amount) => amount < 0).length,
    positiveCount: amounts.filter((amount) => amount > 0).length,
  };
};

// A sign convention is `{ kind, getAmount(row, values) }`; getAmount returns `{ amount }` or
// `{ errorCode, value }`.

/** Banks write the out column with or without a minus; a row with the other sign is unclear. */
const createInOutConvention = ({ rows, columns }, outReader) => {
  const signs = outReader && countSigns(rows, outReader);
  const outSign = signs && signs.negativeCount > signs.positiveCount ? -1 : 1;
  const getAmount = (row, { moneyIn, moneyOut }) => {
    if (!moneyOut) return { amount: moneyIn };
    const value = getCellText(row, columns.moneyOut);
    if (moneyIn) return { errorCode: 'bothInAndOut', value };
    if (Math.sign(moneyOut) !== outSign) return { errorCode: 'directionAmbiguous', value };
    return { amount: -Math.abs(moneyOut) };
  };
  return { kind: 'bankStatement', getAmount };
};

const createDirectionConvention = (directionIndex) => {
  const getAmount = (row, { amount }) => {
    const direction = getCellText(row, directionIndex);
    if (DIRECTION_IN.test(direction)) return { amount };
    if (DIRECTION_OUT.test(direction)) return { amount: -amount };
    return { errorCode: 'directionAmbiguous', value: direction };
  };
  return { kind: 'bankStatement', getAmount };
};

const findDirectionIndex = ({ rows, columns }) => {
  const hasType = (pattern) => rows.some((row) => pattern.test(getCell(row, columns.type)));
  if (columns.direction !== undefined) return columns.direction;
  return hasType(DIRECTION_IN) && hasType(DIRECTION_OUT) ? columns.type : undefined;
};

// Some banks add a category column, and the statement of a rent account may have no money out.
const hasExpenseSheetColumns = (columns) =>
  columns.supplier !== undefined ||
  (hasExpenseRole(columns) && !hasAnyRole(columns, ['balance', 'senderAccount']));

const createSingleColumnConvention = (table, amountReader) => {
  const isUnsigned = countSigns(table.rows, amountReader).negativeCount === 0;
  const directionIndex = isUnsigned ? findDirectionIndex(table) : undefined;
  if (directionIndex !== undefined) return createDirectionConvention(directionIndex);
  return {
    kind: isUnsigned && hasExpenseSheetColumns(table.columns) ? 'expenseSheet' : 'bankStatement',
    getAmount: (row, { amount }) => ({ amount }),
  };
};

const createSignConvention = (table, readers) => {
  const findReader = (role) => readers.find((reader) => reader.role === role);
  return findReader('amount')
    ? createSingleColumnConvention(table, findReader('amount'))
    : createInOutConvention(table, findReader('moneyOut'));
};

/** Returns `{ questions }`, or `{ kind, readRow }`, where `readRow` returns a row's outcome. */
export const createTransactionReader = (table, answers) => {
  const { columns } = table;
  const amountRoles = selectAmountRoles(columns);
  const readers = [
    createDateReader(table, 'date', answers),
    ...amountRoles.map((role) => createAmountReader(table, role, answers)),
  ];
  const questions = listQuestions(readers);
  if (questions.length > 0) return { questions };

  const { kind, getAmount } = createSignConvention(table, readers);
  const findForeignCurrency = createForeignCurrencyFinder(table, amountRoles);
  // Beside a zero in an unpaired in or out column, the amount may be in an unrecognised column.
  const hasUnpairedColumn = amountRoles.length === 1 && amountRoles[0] !== 'amount';

  const readRow = (row) => {
    const currency = findForeignCurrency(row);
    if (currency) return { errorCode: 'currencyNotNok', value: currency };
    const parsed = readValues(row, readers, columns);
    if (parsed.errorCode) return parsed;

    const { values } = parsed;
    if (amountRoles.every((role) => !values[role])) {
      const isZero = !hasUnpairedColumn && amountRoles.some((role) => values[role] === 0);
      return isZero ? { skipCode: 'zeroAmount' } : { errorCode: 'amountMissing', value: '' };
    }
    const signed = getAmount(row, values);
    if (signed.errorCode) return signed;

    const { amount } = signed;
    const textFields = readTransactionText(row, columns, kind === 'expenseSheet' || amount < 0);
    return { record: { line: row.line, date: values.date, amount, ...textFields } };
  };
  return { kind, readRow };
};

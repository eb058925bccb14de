// `columns` maps a role of COLUMN_NAMES to a zero-based column index.

export const AMOUNT_ROLES = ['amount', 'moneyIn', 'moneyOut'];
/** The roles that can describe a transaction. */
const TEXT_ROLES = [
  'supplier',
  'text',
  'counterparty',
  'recipient',
  'sender',
  'message',
  'category',
];

export const hasAnyRole = (columns, roles) => roles.some((role) => columns[role] !== undefined);

export const hasExpenseRole = (columns) => hasAnyRole(columns, ['supplier', 'category']);

export const isStayTable = (columns) =>
  hasAnyRole(columns, ['guestName', 'confirmationCode']) &&
  hasAnyRole(columns, ['startDate', 'endDate', 'nights']);

/** Returns the roles that `columns` needs before rows can be read. */
export const listMissingRoles = (columns, isForStays = isStayTable(columns)) => {
  const hasRole = (...roles) => hasAnyRole(columns, roles);
  const isPresentByRole = isForStays
    ? {
        startDate: hasRole('startDate'),
        endDate: hasRole('endDate', 'nights'),
        guestName: hasRole('guestName'),
        totalPrice: hasRole('totalPrice') || (hasRole('amount') && hasRole('fee')),
      }
    : { date: hasRole('date'), amount: hasRole(...AMOUNT_ROLES), text: hasRole(...TEXT_ROLES) };
  return Object.keys(isPresentByRole).filter((role) => !isPresentByRole[role]);
};

/** A manual mapping may omit the text: some sheets have only dates and amounts. */
export const listMissingManualRoles = (columns, isForStays) =>
  listMissingRoles(columns, isForStays).filter((role) => role !== 'text');

/** Returns `columns` with `role` as the only role of `columnIndex`, or without `role` for null. */
export const assignColumn = (columns, role, columnIndex) => {
  const otherEntries = Object.entries(columns).filter(
    ([otherRole, otherIndex]) => otherRole !== role && otherIndex !== columnIndex,
  );
  return Object.fromEntries(
    columnIndex === null ? otherEntries : [...otherEntries, [role, columnIndex]],
  );
};

/** Returns `columns` without the roles that make isStayTable true. */
export const omitGuestRoles = ({ guestName, confirmationCode, ...columns }) => columns;

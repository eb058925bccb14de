import { addDays, countDaysBetween } from '../../days.js';
import { getCell, getCellText } from './cells.js';
import { createAmountReader, listQuestions, readValues } from './columnFormats.js';
import { createForeignCurrencyFinder } from './currency.js';
import { parseDateCell } from './parseDateCell.js';

const STAY_AMOUNT_ROLES = ['totalPrice', 'amount', 'fee', 'fastPayFee'];
const RESERVATION_TYPE = /^(?:reservation|reservasjon|bestilling|booking)\.?$/i;
const NIGHT_COUNT = /^([1-9]\d{0,2})(?:[.,]0+)?$/;

/** Returns `{ startDate, endDate }` or `{ errorCode, value }`. Older exports have no end date. */
const readPeriod = (row, columns, dateOrder) => {
  const createError = (errorCode, role) => ({ errorCode, value: getCellText(row, columns[role]) });
  const start = parseDateCell(getCell(row, columns.startDate), dateOrder);
  if (start.errorCode) return createError(start.errorCode, 'startDate');

  const startDate = start.value;
  const nightCount = Number(NIGHT_COUNT.exec(getCellText(row, columns.nights))?.[1] ?? 0);
  const endCell = getCell(row, columns.endDate);
  if (endCell === '' && nightCount > 0)
    return { startDate, endDate: addDays(startDate, nightCount) };

  const end = parseDateCell(endCell, dateOrder);
  if (end.errorCode) return createError(end.errorCode, 'endDate');
  if (end.value <= startDate) return createError('endNotAfterStart', 'endDate');
  if (nightCount > 0 && countDaysBetween(startDate, end.value) !== nightCount) {
    return createError('nightsMismatch', 'nights');
  }
  return { startDate, endDate: end.value };
};

const countErrors = (periods) => periods.filter(({ errorCode }) => errorCode).length;

/** Airbnb writes month first, but a spreadsheet may have saved the file again day first. */
const readPeriods = ({ rows, columns }) => {
  const monthFirstPeriods = rows.map((row) => readPeriod(row, columns, 'monthFirst'));
  if (countErrors(monthFirstPeriods) === 0) return monthFirstPeriods;
  const dayFirstPeriods = rows.map((row) => readPeriod(row, columns, 'dayFirst'));
  const isDayFirst = countErrors(dayFirstPeriods) < countErrors(monthFirstPeriods);
  return isDayFirst ? dayFirstPeriods : monthFirstPeriods;
};

/** `amount` is the price less the fees, so any two of the three give the third. */
const computePrice = ({ totalPrice, amount, fee, fastPayFee }) => {
  if (fee === null && totalPrice !== null && amount !== null) {
    return { totalPrice, fee: Math.max(0, totalPrice - amount) };
  }
  const totalFee = Math.abs(fee ?? 0) + Math.abs(fastPayFee ?? 0);
  return { totalPrice: totalPrice ?? amount + totalFee, fee: totalFee };
};

/** Returns `{ questions }`, or `{ kind, readRow }`, where `readRow` returns a row's outcome. */
export const createStayReader = (table, answers) => {
  const readers = STAY_AMOUNT_ROLES.map((role) => createAmountReader(table, role, answers));
  const questions = listQuestions(readers);
  if (questions.length > 0) return { questions };

  const { rows, columns } = table;
  const periodsByRow = new Map(readPeriods(table).map((period, index) => [rows[index], period]));
  const findForeignCurrency = createForeignCurrencyFinder(table, STAY_AMOUNT_ROLES);

  const readRow = (row) => {
    const getText = (role) => getCellText(row, columns[role]);
    // Adjustments and resolutions move money, so they are reported rather than skipped.
    if (getText('type') !== '' && !RESERVATION_TYPE.test(getText('type'))) {
      return { errorCode: 'notReservation', value: getText('type') };
    }
    const currency = findForeignCurrency(row);
    if (currency) return { errorCode: 'currencyNotNok', value: currency };
    const period = periodsByRow.get(row);
    if (period.errorCode) return period;
    const parsed = readValues(row, readers, columns);
    if (parsed.errorCode) return parsed;
    if (parsed.values.totalPrice === null && parsed.values.amount === null) {
      return { errorCode: 'amountMissing', value: '' };
    }

    const { totalPrice, fee } = computePrice(parsed.values);
    if (totalPrice === 0) return { skipCode: 'zeroAmount' };
    if (totalPrice < 0) {
      return { errorCode: 'amountNotPositive', value: getText('totalPrice') || getText('amount') };
    }
    return {
      record: {
        line: row.line,
        startDate: period.startDate,
        endDate: period.endDate,
        guestName: getText('guestName'),
        totalPrice,
        fee,
        house: getText('house'),
        confirmationCode: getText('confirmationCode'),
      },
    };
  };
  return { kind: 'airbnb', readRow };
};

import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { getOsloDay, MAX_YEAR, MIN_YEAR } from '../../domain/days.js';
import { dayField, yearField } from '../../domain/schemas/fields.js';

const USAGE = `Usage:
  npm run -s books -- report FILE --year YYYY [--today YYYY-MM-DD]
  npm run -s books -- return FILE --year YYYY [--today YYYY-MM-DD]
  npm run -s books -- import FILE`;

const YEAR_OPTIONS = { year: { type: 'string' }, today: { type: 'string' } };
const OPTIONS_BY_COMMAND = { report: YEAR_OPTIONS, return: YEAR_OPTIONS, import: {} };

const parseYearOptions = ({ year, today = getOsloDay(new Date()) }) => {
  if (year === undefined) throw new Error('--year is required.');
  if (!/^\d{4}$/.test(year) || !yearField.safeParse(Number(year)).success) {
    throw new Error(`--year must be a year from ${MIN_YEAR} to ${MAX_YEAR}, received "${year}".`);
  }
  if (!dayField.safeParse(today).success) {
    throw new Error(`--today must be a valid day as YYYY-MM-DD, received "${today}".`);
  }
  return { year: Number(year), today };
};

const parseCommandLine = ([command, ...args]) => {
  if (command === undefined) throw new Error('A command is required.');
  if (!Object.hasOwn(OPTIONS_BY_COMMAND, command)) throw new Error(`Unknown command "${command}".`);

  const options = OPTIONS_BY_COMMAND[command];
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  if (positionals.length !== 1)
    throw new Error(`Expected one FILE, received ${positionals.length}.`);

  // npm runs a script in the package root and passes the caller's directory as INIT_CWD.
  const filePath = resolve(process.env.INIT_CWD ?? '.', positionals[0]);
  return { command, filePath, options: command === 'import' ? {} : parseYearOptions(values) };
};

/** Returns `{ command, filePath, options }`, or throws an Error that ends with the usage. */
export const parseArguments = (commandLine) => {
  try {
    return parseCommandLine(commandLine);
  } catch (error) {
    throw new Error(`${error.message}\n${USAGE}`, { cause: error });
  }
};

import { computeYearReport } from '../../domain/report/yearReport.js';
import { computeTotalOwed } from '../../domain/tenancy/ledger.js';
import { readBooksFile } from './booksFile.js';

export const runReportCommand = async (filePath, { year, today }) => {
  const books = await readBooksFile(filePath);
  const report = computeYearReport(books, { year });
  const { income, expenses, depreciation, net, taxable, taxDue, months } = report;
  const owed = computeTotalOwed(books, today);
  const result = { income, expenses, depreciation, net, taxable, taxDue, owed, months };
  return { output: JSON.stringify(result, null, 2) };
};

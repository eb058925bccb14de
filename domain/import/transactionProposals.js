import { countDaysBetween } from '../days.js';
import { findTransactionDuplicates, getDuplicateReason } from './duplicates.js';
import { createImportedDayPredicate } from './earlierImports.js';
import { findCategoryInText } from './findCategory.js';
import { createSupplierFinder } from './findSupplier.js';
import { createTenancyFinder } from './findTenancies.js';
import { createTransactionKey } from './importKey.js';
import { memoize } from './memoize.js';
import { createProposal } from './proposal.js';
import { createHouseSuggester } from './suggestHouse.js';
import { listNameWords } from './words.js';

const DEPOSIT_WORD = /^depositum(?:et)?$/;
const DEPOSIT_DELAY_DAYS = 14;

const hasDepositWord = ({ words }) => words.some((word) => DEPOSIT_WORD.test(word));

const isContractDeposit = ({ date, signedAmount }, { deposit, monthlyRent, startDate }) =>
  signedAmount === deposit &&
  deposit !== monthlyRent &&
  countDaysBetween(startDate, date) <= DEPOSIT_DELAY_DAYS;

const createTransaction = (row, kind) => {
  const signedAmount = kind === 'expenseSheet' ? -row.amount : row.amount;
  return {
    row,
    date: row.date,
    signedAmount,
    words: listNameWords(`${row.text} ${row.counterparty} ${row.message}`),
    importKey: createTransactionKey(row, signedAmount),
  };
};

/** Returns a function from a transaction to `{ type, houseId, category?, contractId?, reason? }`. */
const createClassifier = (file, books) => {
  const suggestHouseId = createHouseSuggester(file, books.houses);
  const findSupplier = createSupplierFinder(books.expenses);
  const findCategory = memoize(findCategoryInText);
  const findTenancies = createTenancyFinder(books);

  const classifyMoneyOut = (transaction) => {
    const { row } = transaction;
    const supplier = findSupplier(row.text) ?? findSupplier(row.counterparty);
    // A bank assigns its categories automatically, so the user's earlier choice precedes them.
    const categories = [findCategory(row.category), supplier?.category];
    if (file.kind === 'bankStatement') categories.reverse();
    return {
      type: 'expense',
      houseId: suggestHouseId(row, supplier?.houseId),
      category: categories.find(Boolean) ?? findCategory(transaction.words.join(' ')) ?? 'other',
      reason: hasDepositWord(transaction) ? 'deposit' : null,
    };
  };

  const classifyMoneyIn = (transaction) => {
    const createUntyped = (reason) => ({
      type: null,
      houseId: suggestHouseId(transaction.row),
      reason,
    });
    if (hasDepositWord(transaction)) return createUntyped('deposit');
    if (transaction.words.includes('airbnb')) return createUntyped('airbnbPayout');
    const contracts = findTenancies(transaction);
    if (contracts.length === 0) return createUntyped('noTenancy');
    if (contracts.length > 1) return createUntyped('severalTenancies');
    const [contract] = contracts;
    if (isContractDeposit(transaction, contract)) return createUntyped('deposit');
    return { type: 'payment', houseId: contract.houseId, contractId: contract.id };
  };

  return (transaction) =>
    transaction.signedAmount < 0 ? classifyMoneyOut(transaction) : classifyMoneyIn(transaction);
};

const excludeRowsLeftOutEarlier = (proposals) => {
  const isImportedDay = createImportedDayPredicate(
    proposals
      .filter(({ reason }) => reason === 'alreadyImported')
      .map(({ date, duplicateOf }) => ({ date, importId: duplicateOf.record.importId })),
  );
  return proposals.map((proposal) =>
    proposal.type === 'expense' && proposal.isIncluded && isImportedDay(proposal.date)
      ? { ...proposal, isIncluded: false, reason: 'leftOutEarlier' }
      : proposal,
  );
};

export const buildTransactionProposals = (file, books) => {
  const classify = createClassifier(file, books);
  const transactions = file.rows.map((row) => {
    const transaction = createTransaction(row, file.kind);
    return Object.assign(transaction, classify(transaction));
  });
  const duplicates = findTransactionDuplicates(transactions, books);
  const proposals = transactions.map((transaction, index) =>
    createProposal({
      name: transaction.row.text,
      amount: Math.abs(transaction.signedAmount),
      duplicateOf: duplicates[index],
      ...transaction,
      reason: getDuplicateReason(transaction.importKey, duplicates[index]) ?? transaction.reason,
    }),
  );
  // Unlike a bank statement, a spreadsheet gains rows with earlier dates.
  return file.kind === 'bankStatement' ? excludeRowsLeftOutEarlier(proposals) : proposals;
};

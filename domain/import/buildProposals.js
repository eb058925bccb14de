import { buildStayProposals } from './stayProposals.js';
import { buildTransactionProposals } from './transactionProposals.js';

/**
 * Returns one proposal (see proposal.js) per row of `file`, the result of readImportFile.
 * A positive amount is money out if `file.kind` is 'expenseSheet', and otherwise money in.
 * The optional `file.defaultHouseId` is suggested where the file names no house.
 */
export const buildProposals = (file, books) =>
  file.kind === 'airbnb' ? buildStayProposals(file, books) : buildTransactionProposals(file, books);

import { buildProposals } from '../../../domain/import/buildProposals.js';
import { createImportChanges } from '../../../domain/import/createImportChanges.js';
import { readImportFile } from '../../../domain/import/reader/readImportFile.js';
import { buildHouse, createId } from '../../support/books.js';
import { createTextFile } from './importFiles.js';

export const CABIN = buildHouse({ id: createId(), name: 'Hytta', address: 'Fjellveien 2, Geilo' });

export const proposeLines = async (lines, books) =>
  buildProposals(await readImportFile(createTextFile(lines)), books);

export const proposeBankRows = (rows, books) => proposeLines(['Dato;Tekst;Beløp', ...rows], books);

export const proposeStayRows = (rows, books) =>
  proposeLines(
    ['Confirmation code,Start date,End date,Guest,Listing,Gross earnings,Service fee', ...rows],
    books,
  );

/** Returns `books` with the records of the included proposals added. */
export const commitProposals = (books, proposals, importId = createId()) =>
  createImportChanges(proposals, importId).changes.reduce(
    (result, { collection, record }) => ({
      ...result,
      [collection]: [...result[collection], record],
    }),
    books,
  );

export const listReasons = (proposals) => proposals.map(({ reason }) => reason);

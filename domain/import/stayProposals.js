import { findFeeDuplicates, findStayDuplicates, getDuplicateReason } from './duplicates.js';
import { createStayKey } from './importKey.js';
import { createProposal } from './proposal.js';
import { createHouseSuggester } from './suggestHouse.js';
import { listNameWords } from './words.js';

export const FEE_SUPPLIER = 'Airbnb';

const FEE_SUPPLIER_WORDS = listNameWords(FEE_SUPPLIER);

const createFeeQuery = ({ importKey, date, row }) => ({
  importKey,
  date,
  signedAmount: -row.fee,
  words: FEE_SUPPLIER_WORDS,
});

export const buildStayProposals = (file, books) => {
  const suggestHouseId = createHouseSuggester(file, books.houses);
  const stays = file.rows.map((row) => ({
    row,
    importKey: createStayKey(row),
    date: row.startDate,
    endDate: row.endDate,
    guestName: row.guestName,
    houseId: suggestHouseId(row),
  }));
  const duplicates = findStayDuplicates(stays, books);
  const feeDuplicates = findFeeDuplicates(stays.map(createFeeQuery), books);
  return stays.map((stay, index) =>
    createProposal({
      type: 'stay',
      name: stay.guestName,
      amount: stay.row.totalPrice,
      reason: getDuplicateReason(stay.importKey, duplicates[index]),
      duplicateOf: duplicates[index],
      feeDuplicateOf: feeDuplicates[index],
      ...stay,
    }),
  );
};

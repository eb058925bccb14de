import { RECORD_SCHEMAS } from '../schemas/recordSchemas.js';
import { FEE_SUPPLIER } from './stayProposals.js';

const MAX_RECORDS_PER_ROW = 2;
// Six hexadecimal digits cover every line of a sheet, and leave 98 random bits of a UUID.
const INDEX_DIGIT_COUNT = 6;

// Hashing or a native random call per record would take seconds for 50,000 rows on a phone.
const createRecordId = (importId, index) =>
  index.toString(16).padStart(INDEX_DIGIT_COUNT, '0') + importId.slice(INDEX_DIGIT_COUNT);

const listStayDrafts = ({ name, date, amount, row, feeDuplicateOf }) => {
  const stay = {
    collection: 'shortTermRentals',
    fields: { guestName: name, startDate: date, endDate: row.endDate, totalPrice: amount },
  };
  const fee = {
    collection: 'expenses',
    fields: { supplier: FEE_SUPPLIER, category: 'other', date, amount: row.fee },
  };
  return row.fee > 0 && !feeDuplicateOf ? [stay, fee] : [stay];
};

const DRAFT_LISTER_BY_TYPE = {
  expense: ({ name, category, date, amount }) => [
    { collection: 'expenses', fields: { supplier: name, category, date, amount } },
  ],
  payment: ({ contractId, date, amount }) => [
    { collection: 'payments', fields: { contractId, kind: 'payment', date, amount } },
  ],
  otherIncome: ({ name, date, amount }) => [
    { collection: 'otherIncomes', fields: { text: name, date, amount } },
  ],
  stay: listStayDrafts,
};

/** Returns the records of a proposal that has a type, as unvalidated `{ collection, fields }`. */
export const listDrafts = (proposal) => DRAFT_LISTER_BY_TYPE[proposal.type](proposal);

const parseDrafts = (proposal, importId) => {
  const { houseId, importKey } = proposal;
  return listDrafts(proposal).map(({ collection, fields }) => ({
    collection,
    result: RECORD_SCHEMAS[collection].safeParse({ houseId, importId, importKey, ...fields }),
  }));
};

/**
 * Returns `{ changes, invalidRows }` for the included proposals: each yields all of its records as
 * `{ collection, record }`, or one `{ line, text, field, code }`. Record ids derive from
 * `importId`, which must be a new random UUID for each import, because a deleted id is never reused.
 */
export const createImportChanges = (proposals, importId) => {
  const changes = [];
  const invalidRows = [];
  for (const proposal of proposals.filter(({ isIncluded }) => isIncluded)) {
    const drafts = parseDrafts(proposal, importId);
    const invalidDraft = drafts.find(({ result }) => !result.success);
    if (invalidDraft) {
      const [{ path, message }] = invalidDraft.result.error.issues;
      invalidRows.push({ line: proposal.line, text: proposal.name, field: path[0], code: message });
      continue;
    }
    drafts.forEach(({ collection, result }, draftIndex) => {
      const id = createRecordId(importId, proposal.line * MAX_RECORDS_PER_ROW + draftIndex);
      changes.push({ collection, record: { id, ...result.data } });
    });
  }
  return { changes, invalidRows };
};

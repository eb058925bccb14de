import { createFileKey } from '../../domain/files.js';
import { createInstance } from '../../domain/recurring.js';
import {
  buildAttachment,
  buildBooks,
  buildContract,
  buildDepreciationItem,
  buildEndChange,
  buildExpense,
  buildHouse,
  buildOtherIncome,
  buildPayment,
  buildRecurringRule,
  buildRentChange,
  buildSettlement,
  buildStay,
  createId,
  HOUSE_ID,
} from './books.js';
import { prepareReturn } from './taxBooks.js';

const SIGNATURE_BY_MIME = {
  'application/pdf': [...Buffer.from('%PDF-1.7\n')],
  'image/jpeg': [0xff, 0xd8, 0xff, 0xdb],
};

/** Returns bytes that pass the content check for `mime`, and that differ for each `text`. */
export const createFileBytes = (text, { mime = 'application/pdf', sizeBytes = 1000 } = {}) => {
  const bytes = new Uint8Array(Buffer.alloc(sizeBytes, text));
  bytes.set(SIGNATURE_BY_MIME[mime]);
  return bytes;
};

/** Returns `{ fileKey, mime, bytes }` for each file. The content depends on no id. */
export const createFilesOf = ({ attachments, contracts }) => {
  const leaseFiles = contracts.flatMap(({ tenantName, pdfKey, signedPdfKey }) => [
    { fileKey: pdfKey, name: `Lease of ${tenantName}` },
    { fileKey: signedPdfKey, name: `Signed lease of ${tenantName}` },
  ]);
  return [...attachments, ...leaseFiles.filter(({ fileKey }) => fileKey)].map(
    ({ fileKey, name, mime = 'application/pdf', sizeBytes }) => ({
      fileKey,
      mime,
      bytes: createFileBytes(name, { mime, sizeBytes }),
    }),
  );
};

export const buildSentContract = (fields) =>
  buildContract({
    status: 'sent',
    signingMethod: 'eid',
    signingOrderId: 'order-1',
    pdfKey: createFileKey(HOUSE_ID, createId()),
    ...fields,
  });

export const buildEidSignedContract = () =>
  buildSentContract({
    status: 'signed',
    signedOn: '2025-12-15',
    signedPdfKey: createFileKey(HOUSE_ID, createId()),
  });

export const buildAcceptedFiling = (books) => ({
  id: createId(),
  year: 2026,
  formType: 'rental_attachment',
  payload: prepareReturn(books).payload,
  status: 'accepted',
  receiptRef: 'AR-1',
  sentAt: '2027-01-05T10:00:00.000Z',
});

/**
 * Two houses with every kind of record and six files. 2026 has 117,500 kr of income, 22,000 kr of
 * expenses and 3,000 kr of depreciation, so the tax is 20,350 kr.
 */
export const buildCompleteBooks = () => {
  const cabin = buildHouse({ id: createId(), name: 'Hytta på Sjusjøen', unitType: 'cabin' });
  const contract = buildEidSignedContract();
  const repair = buildExpense({ amount: 20_000_00 });
  const sofa = buildDepreciationItem();
  const rule = buildRecurringRule({ endDate: '2026-03-31', lastGenerated: '2026-03-01' });
  const importId = createId();
  const books = buildBooks({
    houses: [buildHouse(), cabin],
    contracts: [
      contract,
      buildSentContract({ tenantName: 'Åse Lie', startDate: '2027-01-01', endDate: null }),
    ],
    signatures: ['landlord', 'tenant'].map((party) => ({
      id: createId(),
      houseId: HOUSE_ID,
      contractId: contract.id,
      party,
      state: 'signed',
      signedAt: '2025-12-15T10:00:00.000Z',
    })),
    tenancyChanges: [
      buildEndChange(contract, { date: '2026-11-30', createdAt: '2026-08-01T10:00:00.000Z' }),
      buildEndChange(contract, { date: '2027-06-30', createdAt: '2026-05-01T10:00:00.000Z' }),
      buildEndChange(contract, { date: null, createdAt: '2026-04-01T10:00:00.000Z' }),
      buildRentChange(contract, {
        date: '2027-01-01',
        indexRise: { oldIndex: 100, newIndex: 110, noticeDate: '2026-07-01' },
        createdAt: '2026-07-01T10:00:00.000Z',
      }),
      buildSettlement(contract, {
        date: '2026-12-05',
        damage: 2_500_00,
        damageNote: 'Door',
        createdAt: '2026-12-05T10:00:00.000Z',
      }),
    ],
    payments: [buildPayment(contract, { importId, importKey: '2026-01-01|1000000|olahansen' })],
    otherIncomes: [buildOtherIncome()],
    shortTermRentals: [buildStay({ houseId: cabin.id })],
    recurringRules: [rule],
    expenses: [
      repair,
      buildExpense({ houseId: cabin.id, importId, importKey: '2026-03-01|-100000|rørlegger' }),
      // February's instance has been deleted.
      createInstance(rule, '2026-01-01'),
      createInstance(rule, '2026-03-01'),
    ],
    depreciationItems: [sofa],
    attachments: [
      buildAttachment(repair, { name: 'invoice.pdf', mime: 'application/pdf' }),
      buildAttachment(sofa, { name: 'sofa.jpg', ownerType: 'depreciation' }),
      buildAttachment(contract, { name: 'kitchen.jpg', ownerType: 'contract', kind: 'photo' }),
    ],
  });
  return { ...books, submissions: [buildAcceptedFiling(books)] };
};

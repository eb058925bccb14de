// The books that the screen tests show. The clock is fixed, so 2026 is the last complete year.
import { createInstance } from '../../../domain/recurring.js';
import {
  buildAttachment,
  buildBooks,
  buildContract,
  buildDepreciationItem,
  buildExpense,
  buildHouse,
  buildOtherIncome,
  buildPayment,
  buildRecurringRule,
  buildRentChange,
  buildStay,
} from '../books.js';
import { buildOneFlatBooks, buildSubmission } from '../taxBooks.js';

export const NOW = new Date('2027-03-15T11:00:00Z');

export const HOUSE = buildHouse({ createdAt: '2025-12-01T12:00:00.000Z' });
export const SIGNED_CONTRACT = buildContract({
  endDate: '2028-12-31',
  signingMethod: 'paper',
  signedOn: '2025-12-15',
});
export const DRAFT_CONTRACT = buildContract({
  tenantName: 'Ingrid Lie',
  startDate: '2029-01-01',
  endDate: '2031-12-31',
  status: 'draft',
});
export const SENT_CONTRACT = buildContract({
  tenantName: 'Per Dahl',
  startDate: '2032-01-01',
  endDate: null,
  status: 'sent',
  signingMethod: 'eid',
});
export const RENT_CHANGE = buildRentChange(SIGNED_CONTRACT, {
  date: '2027-02-01',
  indexRise: { oldIndex: 100, newIndex: 110, noticeDate: '2026-12-15' },
});
export const PAYMENT = buildPayment(SIGNED_CONTRACT);
export const STAY = buildStay();
export const EXPENSE = buildExpense();
export const RULE = buildRecurringRule({ startDate: '2027-03-01', lastGenerated: '2027-03-01' });
export const DEPRECIATION_ITEM = buildDepreciationItem();
export const OTHER_INCOME = buildOtherIncome();
// Filed before the stay and the other income were recorded, so it needs a correction.
export const SUBMISSION = buildSubmission(buildOneFlatBooks());

export const SCREEN_BOOKS = buildBooks({
  houses: [HOUSE],
  contracts: [SIGNED_CONTRACT, DRAFT_CONTRACT, SENT_CONTRACT],
  tenancyChanges: [RENT_CHANGE],
  payments: [PAYMENT],
  shortTermRentals: [STAY],
  expenses: [EXPENSE, createInstance(RULE, RULE.startDate)],
  recurringRules: [RULE],
  depreciationItems: [DEPRECIATION_ITEM],
  otherIncomes: [OTHER_INCOME],
  submissions: [SUBMISSION],
  attachments: [buildAttachment(EXPENSE)],
});

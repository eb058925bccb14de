import { attachmentSchema } from './attachment.js';
import { contractSchema } from './contract.js';
import { depreciationItemSchema } from './depreciationItem.js';
import { expenseSchema } from './expense.js';
import { houseSchema } from './house.js';
import { profileSchema } from './profile.js';
import { recurringRuleSchema } from './recurringRule.js';
import { shortTermRentalSchema } from './shortTermRental.js';
import { otherIncomeSchema, paymentSchema, tenancyChangeSchema } from './tenancy.js';

/** The fields that a client may write, by collection. Parsing strips every other field. */
export const RECORD_SCHEMAS = {
  profiles: profileSchema,
  houses: houseSchema,
  contracts: contractSchema,
  shortTermRentals: shortTermRentalSchema,
  expenses: expenseSchema,
  recurringRules: recurringRuleSchema,
  depreciationItems: depreciationItemSchema,
  tenancyChanges: tenancyChangeSchema,
  payments: paymentSchema,
  otherIncomes: otherIncomeSchema,
  attachments: attachmentSchema,
};

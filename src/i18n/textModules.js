import * as account from './texts/account';
import * as attachments from './texts/attachments';
import * as backup from './texts/backup';
import * as common from './texts/common';
import * as contracts from './texts/contracts';
import * as contractTerms from './texts/contractTerms';
import * as errors from './texts/errors';
import * as expenses from './texts/expenses';
import * as finances from './texts/finances';
import * as houses from './texts/houses';
import * as importReader from './texts/importReader';
import * as imports from './texts/imports';
import * as payments from './texts/payments';
import * as records from './texts/records';
import * as signing from './texts/signing';
import * as sync from './texts/sync';
import * as taxFiling from './texts/taxFiling';
import * as taxRules from './texts/taxRules';
import * as taxSettings from './texts/taxSettings';
import * as taxStatement from './texts/taxStatement';
import * as taxSubmissions from './texts/taxSubmissions';
import * as tenancy from './texts/tenancy';

/** Each module exports `en` and `nb`. They are deep-merged, so any of them can add to `errors`. */
export const TEXT_MODULES = Object.values({
  account,
  attachments,
  backup,
  common,
  contracts,
  contractTerms,
  errors,
  expenses,
  finances,
  houses,
  importReader,
  imports,
  payments,
  records,
  signing,
  sync,
  taxFiling,
  taxRules,
  taxSettings,
  taxStatement,
  taxSubmissions,
  tenancy,
});

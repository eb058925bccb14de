// The tax screens build these text keys from the domain's codes, so a missing one shows as a raw key.
import { LANGUAGES } from '../../domain/format.js';
import { HOUSE_USES } from '../../domain/schemas/house.js';
import { FORM_TYPES } from '../../domain/tax/payload.js';
import { createI18n } from '../../src/i18n/createI18n.js';

const STATUSES = ['sending', 'accepted', 'rejected', 'failed', 'filed_by_hand'];

const CODES_BY_TEXT_GROUP = {
  houseUses: HOUSE_USES,
  houseUseHints: HOUSE_USES,
  formTypes: FORM_TYPES,
  formTypeHints: FORM_TYPES,
  sheetSections: ['ordinary', 'standard', 'result', 'total'],
  submissionStatuses: STATUSES,
  submissionMessages: STATUSES,
  submissionFailures: ['timeout', 'portalError', 'interrupted'],
  errors: [
    'taxIdMissing',
    'nothingToReport',
    'yearNotStarted',
    'incomeNegative',
    'restoreIncomplete',
  ],
  omissionReasons: ['ownHomeHalf', 'withinOwnHomeLimit', 'withinAllowance', 'noShare'],
  taxNotes: [
    'maintenanceAfterTaxFreeYears',
    'sharedCosts',
    'shortAndLongLetting',
    'lettingAsBusiness',
  ],
  filingChecks: [
    'expensesWithoutReceipt',
    'overlappingLeases',
    'unsignedContracts',
    'costsNeedDocumentation',
    'commonCostsHigh',
    'insuranceHigh',
    'depreciationRateHigh',
  ],
};

test.each(LANGUAGES)('every tax code has a text in %s', (language) => {
  const i18n = createI18n([language]);
  const missingKeys = Object.entries(CODES_BY_TEXT_GROUP)
    .flatMap(([group, codes]) => codes.map((code) => `${group}.${code}`))
    .filter((key) => !i18n.exists(key, { count: 2, fallbackLng: false }));
  expect(missingKeys).toEqual([]);
});

export const WRITE_OFF_CATEGORY = 'write_off';

/** The field of `kostnaderVedUtleie` for each deductible category. */
export const COST_FIELD_BY_CATEGORY = {
  maintenance: 'vedlikeholdskostnadVedUtleie',
  electricity: 'annenKostnadVedUtleie',
  cleaning: 'annenKostnadVedUtleie',
  other: 'annenKostnadVedUtleie',
  [WRITE_OFF_CATEGORY]: 'annenKostnadVedUtleie',
  common_costs: 'husleieFelleskostnadVedUtleie',
  municipal_fees: 'kommunalAvgift',
  property_tax: 'kommunalAvgift',
  insurance: 'forsikringspremie',
};

export const isDeductibleCategory = (category) => category !== 'improvement' && category !== 'loan';

export const ICON_BY_CATEGORY = {
  maintenance: 'construct-outline',
  electricity: 'flash-outline',
  insurance: 'shield-checkmark-outline',
  municipal_fees: 'water-outline',
  cleaning: 'sparkles-outline',
  common_costs: 'people-outline',
  property_tax: 'business-outline',
  improvement: 'hammer-outline',
  loan: 'card-outline',
  other: 'receipt-outline',
  write_off: 'close-circle-outline',
};

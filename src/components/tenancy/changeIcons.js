export const ICON_BY_CHANGE_TYPE = {
  rent: 'pricetag-outline',
  indexRise: 'trending-up-outline',
  extension: 'calendar-outline',
  end: 'exit-outline',
  settlement: 'wallet-outline',
};

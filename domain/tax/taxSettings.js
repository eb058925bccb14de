import { MIN_YEAR } from '../days.js';
import { sortBy } from '../sortBy.js';

/** The `fromYear` of a setting that has applied from the start. No record is older. */
export const ALL_YEARS = MIN_YEAR;

const DEFAULT_TAX_SETTING = { fromYear: ALL_YEARS, use: 'rental', sharePercent: 100 };

export const hasSameUseAndShare = (first, second) =>
  first.use === second.use && first.sharePercent === second.sharePercent;

/** Returns a house's settings, oldest first. The first one always has `fromYear` ALL_YEARS. */
export const listTaxSettings = ({ taxSettings = [] } = {}) => {
  const settings = sortBy(taxSettings, 'fromYear');
  return settings[0]?.fromYear === ALL_YEARS ? settings : [DEFAULT_TAX_SETTING, ...settings];
};

/** Returns `settings`, oldest first, without those that change nothing. */
export const removeRedundantSettings = (settings) =>
  sortBy(settings, 'fromYear').filter(
    (setting, index, sortedSettings) =>
      !hasSameUseAndShare(setting, sortedSettings[index - 1] ?? DEFAULT_TAX_SETTING),
  );

/** Returns the `{ use, sharePercent }` that applies to `house` in `year`. */
export const getTaxSetting = (house, year) => {
  const { use, sharePercent } =
    listTaxSettings(house).findLast(({ fromYear }) => fromYear <= year) ?? DEFAULT_TAX_SETTING;
  return { use, sharePercent };
};

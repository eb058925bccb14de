import { sortBy } from '../report/sortBy.js';

const DEFAULT_TAX_SETTING = { use: 'rental', sharePercent: 100 };

/** Returns the `{ use, sharePercent }` that applies to `house` in `year`. */
export const getTaxSetting = (house, year) => {
  const settings = sortBy(house.taxSettings ?? [], 'fromYear');
  const { use, sharePercent } =
    settings.findLast(({ fromYear }) => fromYear <= year) ?? DEFAULT_TAX_SETTING;
  return { use, sharePercent };
};

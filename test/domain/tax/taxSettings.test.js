import { listTaxSettings, removeRedundantSettings } from '../../../domain/tax/taxSettings.js';

const buildSetting = (fromYear, use) => ({ fromYear, use, sharePercent: 100 });

test('the defaults are listed before a first setting that has a year', () => {
  expect(listTaxSettings({ taxSettings: [buildSetting(2025, 'own_home_half')] })).toEqual([
    buildSetting(1970, 'rental'),
    buildSetting(2025, 'own_home_half'),
  ]);
});

test('a setting that repeats the one before it is redundant', () => {
  expect(
    removeRedundantSettings([
      buildSetting(1970, 'rental'),
      buildSetting(2027, 'rental'),
      buildSetting(2024, 'own_home_half'),
      buildSetting(2025, 'own_home_half'),
    ]),
  ).toEqual([buildSetting(2024, 'own_home_half'), buildSetting(2027, 'rental')]);
});

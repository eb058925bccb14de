import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ALL_YEARS, hasSameUseAndShare, listTaxSettings } from '../../domain/tax/taxSettings';
import { useDialog } from '../context/DialogContext';
import { selectReportYears } from '../store/booksSelectors';
import { useCurrentYear } from './useBooks';

/**
 * A house's only setting shows no year, so editing it would change the tax of past years unnoticed.
 * Returns `askForFromYear(settings)`, which resolves to the settings to save, or null on cancel.
 */
export const useTaxSettingQuestion = (house) => {
  const { t } = useTranslation();
  const { choose } = useDialog();
  const currentYear = useCurrentYear();
  const oldestYear = useSelector(selectReportYears).at(-1);

  return async (settings) => {
    const [storedSetting] = listTaxSettings(house);
    const isOnlySettingEdited =
      house && settings.length === 1 && !hasSameUseAndShare(settings[0], storedSetting);
    const years = [currentYear, currentYear - 1].filter((year) => year > oldestYear);
    if (!isOnlySettingEdited || years.length === 0) return settings;

    const fromYear = await choose({
      title: t('taxSettings.questionTitle'),
      message: t('taxSettings.questionMessage'),
      options: [
        ...years.map((year) => ({ value: year, label: t('taxSettings.fromYearOption', { year }) })),
        { value: ALL_YEARS, label: t('taxSettings.allYears') },
      ].map((option) => ({ ...option, variant: 'secondary' })),
    });
    if (fromYear === null) return null;
    return fromYear === ALL_YEARS ? settings : [storedSetting, { ...settings[0], fromYear }];
  };
};

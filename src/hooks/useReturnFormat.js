import { useTranslation } from 'react-i18next';

import { formatDecimal } from '../../domain/format';
import { convertKronerToOre } from '../../domain/money';
import { useFormat } from './useFormat';

/** Formats the sections, fields and values of a tax sheet. */
export const useReturnFormat = () => {
  const { t } = useTranslation();
  const { formatMoney, formatPercent, language } = useFormat();

  const formatValue = (type, value) => {
    if (type === 'text') return value;
    return type === 'percent' ? formatPercent(value) : formatMoney(convertKronerToOre(value));
  };

  return {
    formatValue,
    /** Skatteetaten's form takes digits and a decimal comma, without a unit. */
    formatValueForPaste: (type, value) => (type === 'text' ? value : formatDecimal(value, 'nb')),
    getFieldLabel: ({ label }) => label[language],
    getSectionTitles: ({ kind, houseName }) => ({
      title: houseName ?? t('finances.allHouses'),
      subtitle: t(`sheetSections.${kind}`),
    }),
  };
};

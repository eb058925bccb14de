import BigNumber from 'bignumber.js';
import { useTranslation } from 'react-i18next';

import {
  formatAmount,
  formatDay,
  formatDecimal,
  formatFileSize,
  formatInstant,
  formatLongDay,
  formatMoney,
  formatMonth,
  formatPercent,
  getMonthName,
  LANGUAGES,
} from '../../domain/format';

const bindFormats = (language) => ({
  language,
  formatAmount: (amount) => formatAmount(amount, language),
  formatMoney: (amount) => formatMoney(amount, language),
  formatDecimal: (number) => formatDecimal(number, language),
  formatPercent: (percent) => formatPercent(percent, language),
  formatRate: (rate) => formatPercent(new BigNumber(rate).times(100).toNumber(), language),
  formatFileSize: (sizeBytes) => formatFileSize(sizeBytes, language),
  formatDay: (day) => formatDay(day, language),
  formatLongDay: (day) => formatLongDay(day, language),
  formatMonth: (month) => formatMonth(month, language),
  formatInstant: (instant) => formatInstant(instant, language),
  getMonthName: (monthNumber) => getMonthName(monthNumber, language),
});

const FORMATS = Object.fromEntries(LANGUAGES.map((language) => [language, bindFormats(language)]));

/** The domain's formats, bound to the current language. */
export const useFormat = () => FORMATS[useTranslation().i18n.language];

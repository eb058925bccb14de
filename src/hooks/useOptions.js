import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { EXPENSE_CATEGORIES } from '../../domain/schemas/expense';
import { selectHouses } from '../store/booksSelectors';

/**
 * Returns `{ value, label }` for each value, labelled by the text `${textGroup}.${value}`.
 * `descriptionGroup` adds a `description` in the same way.
 */
export const useOptions = (textGroup, values, descriptionGroup) => {
  const { t } = useTranslation();
  return values.map((value) => ({
    value,
    label: t(`${textGroup}.${value}`),
    description: descriptionGroup && t(`${descriptionGroup}.${value}`),
  }));
};

export const useHouseOptions = () =>
  useSelector(selectHouses).map(({ id, name }) => ({ value: id, label: name }));

/** Only the categories that are easy to confuse have a `description`. */
export const useCategoryOptions = () => {
  const { t } = useTranslation();
  const hints = t('categoryHints', { returnObjects: true });
  return useOptions('categories', EXPENSE_CATEGORIES).map((option) => ({
    ...option,
    description: hints[option.value],
  }));
};

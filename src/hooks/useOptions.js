import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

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

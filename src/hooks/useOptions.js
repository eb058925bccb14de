import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectHouses } from '../store/booksSelectors';

/** Returns `{ value, label }` for each value, labelled by the text `${textGroup}.${value}`. */
export const useOptions = (textGroup, values) => {
  const { t } = useTranslation();
  return values.map((value) => ({ value, label: t(`${textGroup}.${value}`) }));
};

export const useHouseOptions = () =>
  useSelector(selectHouses).map(({ id, name }) => ({ value: id, label: name }));

import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { applyCeilingSwitches, prepareTaxReturn } from '../../domain/tax/taxReturn';
import { useDialog } from '../context/DialogContext';
import { useServices } from '../context/ServicesContext';
import { selectTaxReturn } from '../store/taxSelectors';
import { useBooks, useToday } from './useBooks';

/**
 * Returns prepareTaxReturn's result with every house above the ceiling switched to the declining
 * balance, unless `setIsSwitched(houseId, false)` keeps it. Filing saves `switchedHouseIds`.
 */
export const useReturnPreview = ({ year, formType, isFiledByHand }) => {
  const { t } = useTranslation();
  const { server } = useServices();
  const { confirm } = useDialog();
  const books = useBooks();
  const today = useToday();
  const { ceilingSwitches } = useSelector((state) => selectTaxReturn(state, year));
  const [isSwitchedByKey, setIsSwitchedByKey] = useState({});

  const preview = useMemo(() => {
    const switchedHouseIds = ceilingSwitches
      .map(({ houseId }) => houseId)
      .filter((houseId) => isSwitchedByKey[`${year}/${houseId}`] ?? true);
    const switchedBooks = applyCeilingSwitches(books, { year, houseIds: switchedHouseIds });
    const taxReturn = prepareTaxReturn(switchedBooks, { year, formType, today, isFiledByHand });
    return { ...taxReturn, year, ceilingSwitches, switchedHouseIds };
  }, [books, year, formType, today, isFiledByHand, ceilingSwitches, isSwitchedByKey]);

  const setIsSwitched = (houseId, isSwitched) =>
    setIsSwitchedByKey({ ...isSwitchedByKey, [`${year}/${houseId}`]: isSwitched });

  /** Resolves to whether filing may start. Throws `offline`, and asks about an unfinished year. */
  const confirmFiling = async () => {
    server.assertOnline();
    if (!preview.isYearUnfinished) return true;
    return confirm({
      title: t('tax.unfinishedTitle', { year }),
      message: t('tax.unfinishedMessage'),
      label: t('tax.unfinishedConfirm'),
    });
  };

  return { ...preview, setIsSwitched, confirmFiling };
};

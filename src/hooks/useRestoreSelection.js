import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import {
  countFreeHouseSlots,
  listDefaultHouseIds,
  listRestoreOptions,
} from '../../domain/backup/restoreOptions';
import { selectHouses } from '../store/booksSelectors';

/** The houses of a backup, and which of them the user has chosen to restore. */
export const useRestoreSelection = (backupBooks) => {
  const houses = useSelector(selectHouses);
  const options = useMemo(() => listRestoreOptions(backupBooks, houses), [backupBooks, houses]);
  const [selectedIds, setSelectedIds] = useState(() => listDefaultHouseIds(options, houses));
  const selectedOptions = options.filter(
    ({ id, status }) => selectedIds.includes(id) && status !== 'restored',
  );

  return {
    options,
    selectedOptions,
    hasFreeSlot: countFreeHouseSlots(houses, selectedOptions) > 0,
    toggleOption: ({ id }) =>
      setSelectedIds((ids) =>
        ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
      ),
  };
};

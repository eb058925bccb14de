import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import OptionRow from '../common/OptionRow';

/** A checkbox for each house of a backup. `selection` comes from useRestoreSelection. */
const RestoreHouseList = ({
  selection: { options, selectedOptions, hasFreeSlot, toggleOption },
}) => {
  const { t } = useTranslation();
  const { formatFileSize } = useFormat();

  return options.map((option) => {
    const { id, name, status, recordCount, fileCount, sizeBytes } = option;
    const isSelected = selectedOptions.includes(option);
    const exceedsLimit = !isSelected && !hasFreeSlot && ['new', 'duplicate'].includes(status);
    const contents = [
      t('restore.recordCount', { count: recordCount }),
      t('restore.fileCount', { count: fileCount }),
      fileCount > 0 && formatFileSize(sizeBytes),
    ];
    const lines = [
      contents.filter(Boolean).join(' · '),
      status !== 'new' && t(`restore.statuses.${status}`),
      exceedsLimit && t('restore.noRoom'),
    ];
    return (
      <OptionRow
        key={id}
        role="checkbox"
        label={name}
        description={lines.filter(Boolean).join('\n')}
        isSelected={isSelected}
        disabled={exceedsLimit || status === 'restored'}
        onPress={() => toggleOption(option)}
      />
    );
  });
};

export default RestoreHouseList;

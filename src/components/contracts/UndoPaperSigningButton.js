import { useTranslation } from 'react-i18next';

import { getAffectedYears } from '../../../domain/contracts/affectedYears';
import { useDialog } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useBooks } from '../../hooks/useBooks';
import { showToast } from '../../utils/toast';
import Button from '../common/Button';

const formatYears = (t, { firstYear, lastYear }) => {
  if (lastYear === null) return t('paperSigning.fromYear', { year: firstYear });
  return firstYear === lastYear ? String(firstYear) : `${firstYear}–${lastYear}`;
};

const UndoPaperSigningButton = ({ contract }) => {
  const { t } = useTranslation();
  const { contracts } = useServices();
  const { confirm } = useDialog();
  const books = useBooks();

  const undo = useAction(async () => {
    const years = formatYears(t, getAffectedYears(contract, books));
    const isConfirmed = await confirm({
      title: t('paperSigning.undoTitle'),
      message: t('paperSigning.undoMessage', { years }),
      label: t('paperSigning.undoConfirm'),
      variant: 'danger',
    });
    if (!isConfirmed) return;
    await contracts.undoSignedOnPaper(contract);
    showToast(t('paperSigning.undone'));
  });

  return (
    <Button
      variant="danger"
      icon="arrow-undo-outline"
      label={t('paperSigning.undo')}
      isLoading={undo.isRunning}
      onPress={undo.run}
    />
  );
};

export default UndoPaperSigningButton;

import { useTranslation } from 'react-i18next';

import { useDialog } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { showToast } from '../../utils/toast';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Row from '../common/Row';

/** A saved import and its Undo button. `summary` is an item of listImports. */
const ImportCard = ({ summary, onUndone }) => {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { imports } = useServices();
  const { confirm } = useDialog();
  const { importId, firstDate, lastDate, counts, attachmentCount } = summary;
  const period = [...new Set([firstDate, lastDate])].map(formatDay).join(' – ');
  const contents = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([collection, count]) => t(`import.counts.${collection}`, { count }))
    .join(', ');

  const undo = useAction(async () => {
    const receiptsNote =
      attachmentCount > 0 ? ` ${t('import.undoReceipts', { count: attachmentCount })}` : '';
    const isConfirmed = await confirm({
      title: t('import.undoTitle'),
      message: t('import.undoMessage', { contents }) + receiptsNote,
      label: t('import.undo'),
      variant: 'danger',
    });
    if (!isConfirmed) return;
    await imports.undoImport(importId);
    showToast(t('import.undone'));
    onUndone?.();
  });

  return (
    <Card>
      <AppText variant="cardTitle">{contents}</AppText>
      <Row isSpread>
        <AppText variant="meta" color="secondary">
          {period}
        </AppText>
        <Button
          variant="text"
          icon="arrow-undo-outline"
          label={t('import.undo')}
          isLoading={undo.isRunning}
          onPress={undo.run}
        />
      </Row>
    </Card>
  );
};

export default ImportCard;

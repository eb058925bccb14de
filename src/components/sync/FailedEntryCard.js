import { useTranslation } from 'react-i18next';

import { useDialog } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useBooks';
import { useFormat } from '../../hooks/useFormat';
import { useHouseOptions } from '../../hooks/useOptions';
import { getErrorMessage } from '../../i18n/messages';
import { isUpload } from '../../sync/attachmentEntries';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Row from '../common/Row';

const summarizeRecord = ({ template, ...fields } = {}) => {
  const record = { ...fields, ...template };
  return {
    name: record.supplier ?? record.tenantName ?? record.guestName ?? record.name ?? record.text,
    amount: record.amount ?? record.cost ?? record.totalPrice ?? record.monthlyRent,
    day: record.date ?? record.purchaseDate ?? record.startDate,
  };
};

const FailedEntryCard = ({ entry }) => {
  const { t } = useTranslation();
  const { formatDay, formatMoney } = useFormat();
  const { attachments, failedEntries } = useServices();
  const { choose, confirm } = useDialog();
  const houseOptions = useHouseOptions();
  const isDelete = entry.fields === null;
  const isConflict = entry.failureCode === 'changedElsewhere';
  const storedRecord = useRecord(entry.collection, isDelete || isConflict ? entry.id : undefined);
  const { name, ...ownSummary } = summarizeRecord(entry.fields ?? storedRecord);
  const formatSummary = (summary) =>
    [
      summary.name,
      summary.day && formatDay(summary.day),
      summary.amount && formatMoney(summary.amount),
    ]
      .filter(Boolean)
      .join(' · ');
  const details = formatSummary({ ...ownSummary, name: isDelete && t('sync.deletion') });
  const otherDetails = isConflict && formatSummary(summarizeRecord(storedRecord));
  const canRetry = failedEntries.canRetryEntry(entry);
  const canMove = failedEntries.canMoveEntry(entry) && houseOptions.length > 0;

  const retry = useAction(() => failedEntries.retryEntry(entry));
  const share = useAction(() => attachments.shareAttachment(entry.fields));
  const move = useAction(async () => {
    const options = houseOptions.map((option) => ({ ...option, variant: 'secondary' }));
    const houseId = await choose({ title: t('sync.moveTitle'), options });
    if (houseId) await failedEntries.moveEntry(entry, houseId);
  });
  const discard = useAction(async () => {
    const question = {
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      label: t('common.discard'),
      variant: 'danger',
    };
    if (await confirm(question)) await failedEntries.discardEntry(entry);
  });

  return (
    <Card>
      <AppText variant="cardTitle">{name ?? t('sync.change')}</AppText>
      {Boolean(details) && (
        <AppText variant="meta" color="secondary">
          {details}
        </AppText>
      )}
      <AppText color="danger">{getErrorMessage(t, { code: entry.failureCode })}</AppText>
      {Boolean(otherDetails) && (
        <AppText variant="meta" color="secondary">
          {t('sync.otherVersion', { details: otherDetails })}
        </AppText>
      )}
      <Row>
        {canRetry && (
          <Button
            variant="secondary"
            label={t(isConflict ? 'sync.keepMine' : 'common.retry')}
            onPress={retry.run}
          />
        )}
        {canMove && <Button variant="secondary" label={t('sync.move')} onPress={move.run} />}
        {isUpload(entry) && (
          <Button variant="secondary" label={t('sync.saveFile')} onPress={share.run} />
        )}
        <Button variant="danger" label={t('common.discard')} onPress={discard.run} />
      </Row>
    </Card>
  );
};

export default FailedEntryCard;

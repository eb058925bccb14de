import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Card from '../common/Card';
import DetailRow from '../common/DetailRow';
import Row from '../common/Row';
import SwitchRow from '../form/SwitchRow';
import FileHeading from './FileHeading';
import OtherSheetButton from './OtherSheetButton';

/** How the file was read, and the `totals` that importing it would add. */
const FileCard = ({ flow, totals, onShowOmitted }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { fileName, sheetName, otherSheetNames, kind, columns, rows, unreadableRows, skippedRows } =
    flow.file;
  const details = [
    sheetName,
    t(`import.kinds.${kind}`),
    t('import.rowCount', { count: rows.length }),
  ];
  const unreadableTitle = t('importRows.unreadable', { count: unreadableRows.length });
  const skippedTitle = t('importRows.skipped', { count: skippedRows.length });
  const isSignAmbiguous = kind !== 'airbnb' && columns.moneyOut === undefined;

  return (
    <>
      <Card>
        <FileHeading
          fileName={fileName}
          details={details.filter(Boolean).join(' · ')}
          closeLabel={t('import.closeFile')}
          onClose={flow.closeFile}
        />
        {totals.map(({ collection, count, amount }) => (
          <DetailRow
            key={collection}
            label={t(`import.counts.${collection}`, { count })}
            value={formatMoney(amount)}
            testID={`import-${collection}`}
          />
        ))}
        {isSignAmbiguous && (
          <SwitchRow
            label={t('import.positiveAreCosts')}
            value={kind === 'expenseSheet'}
            onChange={(areCosts) => flow.setFileKind(areCosts ? 'expenseSheet' : 'bankStatement')}
          />
        )}
        <Row isSpread>
          <Button variant="text" label={t('import.editColumns')} onPress={flow.editColumns} />
          <OtherSheetButton
            variant="text"
            label={t('import.changeSheet')}
            sheetNames={otherSheetNames}
            onSelect={flow.selectSheet}
          />
          {skippedRows.length > 0 && (
            <Button
              variant="text"
              label={skippedTitle}
              onPress={() => onShowOmitted({ title: skippedTitle, rows: skippedRows })}
            />
          )}
        </Row>
      </Card>
      {unreadableRows.length > 0 && (
        <Banner
          tone="warning"
          title={unreadableTitle}
          message={t('importRows.unreadableMessage')}
          action={{
            label: t('importRows.showReasons'),
            onPress: () => onShowOmitted({ title: unreadableTitle, rows: unreadableRows }),
          }}
        />
      )}
    </>
  );
};

export default FileCard;

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listChoiceTargets } from '../../../domain/import/listChoiceTargets';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Row from '../common/Row';

/** Acts on all of `proposals`, the rows that match the search and the filters. */
const BulkActions = ({ proposals, onChange, onEdit }) => {
  const { t } = useTranslation();
  const lines = proposals.map(({ line }) => line);
  const includedCount = proposals.filter(({ isIncluded }) => isIncluded).length;

  return (
    <View>
      <AppText variant="meta" color="secondary">
        {t('import.matchSummary', { includedCount, rowCount: proposals.length })}
      </AppText>
      <Row isSpread>
        <Button
          variant="text"
          label={t('import.includeAll')}
          disabled={listChoiceTargets(proposals, 'include').every(({ isIncluded }) => isIncluded)}
          onPress={() => onChange(lines, { action: 'include' })}
        />
        <Button
          variant="text"
          label={t('import.excludeAll')}
          disabled={includedCount === 0}
          onPress={() => onChange(lines, { action: 'exclude' })}
        />
        <Button variant="text" label={t('import.editAll')} onPress={() => onEdit(lines)} />
      </Row>
    </View>
  );
};

export default memo(BulkActions);

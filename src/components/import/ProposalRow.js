import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import ProposalCard from './ProposalCard';

const ProposalRow = ({ proposal, onChange, onEdit }) => {
  const { t } = useTranslation();
  const { line, name, type, isIncluded } = proposal;
  const editRow = () => onEdit([line]);
  const toggleRow = () => onChange([line], { action: isIncluded ? 'exclude' : 'include' });

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isIncluded}
        aria-label={t('import.includeLine', { line, name })}
        // Money in cannot be included until it has a type.
        onPress={type === null ? editRow : toggleRow}
        style={styles.checkbox}
      >
        <Icon
          name={isIncluded ? 'checkbox' : 'square-outline'}
          size={26}
          color={isIncluded ? 'primary' : 'muted'}
        />
      </Touchable>
      <View style={styles.card}>
        <ProposalCard proposal={proposal} onPress={editRow} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: { justifyContent: 'center', paddingLeft: 4 },
  card: { flex: 1 },
});

export default memo(ProposalRow);

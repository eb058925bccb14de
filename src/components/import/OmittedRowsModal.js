import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { COLUMN, SPACING } from '../../theme/tokens';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ModalScreen from '../common/ModalScreen';

/**
 * Lists a file's `unreadableRows` or `skippedRows`, each with its line and reason. Render it outside
 * any FlatList: a nested list does not scroll, even in a modal.
 */
const OmittedRowsModal = ({ title, rows, onClose }) => {
  const { t } = useTranslation();

  const renderRow = ({ item: { line, code, text, value } }) => (
    <Card>
      <AppText variant="cardTitle">{t('import.line', { line })}</AppText>
      <AppText numberOfLines={6}>{t(`importRows.reasons.${code}`, { value })}</AppText>
      <AppText variant="meta" color="secondary" numberOfLines={3}>
        {text}
      </AppText>
    </Card>
  );

  return (
    <ModalScreen title={title} onClose={onClose}>
      <FlatList
        // The rows take no focus, so a keyboard needs the list itself to scroll.
        tabIndex={0}
        data={rows}
        keyExtractor={({ line }) => String(line)}
        renderItem={renderRow}
        contentContainerStyle={styles.list}
      />
    </ModalScreen>
  );
};

const styles = StyleSheet.create({
  list: { ...COLUMN, padding: SPACING.page, gap: SPACING.inline },
});

export default OmittedRowsModal;

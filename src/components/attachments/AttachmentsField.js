import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../i18n/messages';
import { useColors } from '../../theme/themedStyles';
import { SPACING } from '../../theme/tokens';
import { showToast } from '../../utils/toast';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Row from '../common/Row';
import AttachmentGrid from './AttachmentGrid';

const ICON_BY_SOURCE = {
  camera: 'camera-outline',
  gallery: 'images-outline',
  files: 'folder-outline',
};

/** `editor` is from useAttachmentEditor. */
const AttachmentsField = ({ label, editor }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const { items, maxCount, refusals, isPreparing } = editor;
  const addFrom = (source) =>
    editor.addFrom(source).catch((error) => showToast(getErrorMessage(t, error), 'error'));

  return (
    <View role="group" aria-label={label} style={styles.field}>
      <Row isSpread>
        <AppText variant="label" color="secondary">
          {label}
        </AppText>
        <AppText variant="meta" color="secondary">
          {t('attachments.count', { count: items.length, maxCount })}
        </AppText>
      </Row>
      <AttachmentGrid attachments={items} onRemove={editor.removeItem} />
      <Row>
        {Object.entries(ICON_BY_SOURCE).map(([source, icon]) => (
          <Button
            key={source}
            variant="tinted"
            icon={icon}
            label={t(`attachments.${source}`)}
            disabled={isPreparing || items.length >= maxCount}
            onPress={() => addFrom(source)}
            style={styles.source}
          />
        ))}
      </Row>
      {isPreparing && (
        <ActivityIndicator
          color={colors.accent}
          accessible
          accessibilityLabel={t('attachments.preparing')}
        />
      )}
      {editor.isCameraDenied && <Banner message={t('errors.cameraDenied')} />}
      {refusals.map(({ name, error }, index) => (
        <Banner
          key={index}
          tone="error"
          title={t('attachments.refused', { name })}
          message={getErrorMessage(t, error)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ field: { gap: SPACING.inline }, source: { flexGrow: 1 } });

export default AttachmentsField;

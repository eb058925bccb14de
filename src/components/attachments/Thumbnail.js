import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { useSelector } from 'react-redux';

import { PDF_MIME } from '../../../domain/attachments/fileChecks';
import { useServices } from '../../context/ServicesContext';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { selectUploadFraction } from '../../store/syncSlice';
import { createThemedStyles } from '../../theme/themedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import ProgressBar from '../common/ProgressBar';
import Touchable from '../common/Touchable';
import SyncPill from '../sync/SyncPill';

const SIZE = 108;

const Thumbnail = ({ attachment, onOpen, onRemove }) => {
  const { t } = useTranslation();
  const { attachments } = useServices();
  const styles = useStyles();
  const { id, name, mime, uri, fileKey } = attachment;
  const isPdf = mime === PDF_MIME;
  const uploadFraction = useSelector((state) => selectUploadFraction(state, id));
  const loadImageUri = useCallback(
    async () => (isPdf ? null : attachments.getImageUri({ uri, fileKey })),
    [attachments, isPdf, uri, fileKey],
  );
  const { value: imageUri } = useAsyncValue(loadImageUri);

  return (
    <View>
      <Touchable aria-label={t('attachments.open', { name })} onPress={onOpen} style={styles.tile}>
        {imageUri ? (
          <Image source={{ uri: imageUri }} resizeMethod="resize" style={styles.image} />
        ) : (
          <>
            <Icon name={isPdf ? 'document-text-outline' : 'images-outline'} size={28} />
            <AppText variant="meta" color="secondary" numberOfLines={1} style={styles.name}>
              {name}
            </AppText>
          </>
        )}
      </Touchable>
      <View style={styles.status}>
        {uploadFraction === null ? (
          <SyncPill record={attachment} />
        ) : (
          <ProgressBar fraction={uploadFraction} label={t('attachments.uploading', { name })} />
        )}
      </View>
      {onRemove && (
        <Touchable
          aria-label={t('attachments.remove', { name })}
          onPress={onRemove}
          style={styles.removeTarget}
        >
          <View style={styles.removeBadge}>
            <Icon name="close" size={16} color="card" />
          </View>
        </Touchable>
      )}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  tile: {
    // A press on the placeholder would be lost when the loaded image replaces it.
    pointerEvents: 'box-only',
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.row,
  },
  image: { width: SIZE, height: SIZE },
  name: { maxWidth: SIZE, paddingHorizontal: SPACING.inline },
  status: { position: 'absolute', left: 6, right: 6, bottom: 6, pointerEvents: 'none' },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: SPACING.tight,
  },
  removeBadge: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.secondary,
  },
}));

export default Thumbnail;

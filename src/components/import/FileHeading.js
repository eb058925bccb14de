import { StyleSheet, View } from 'react-native';

import AppText from '../common/AppText';
import IconBadge from '../common/IconBadge';
import IconButton from '../common/IconButton';

const FileHeading = ({ fileName, details, closeLabel, onClose }) => (
  <View style={styles.heading}>
    <IconBadge name="document-text-outline" />
    <View style={styles.texts}>
      <AppText variant="cardTitle" numberOfLines={2}>
        {fileName}
      </AppText>
      {Boolean(details) && (
        <AppText variant="meta" color="secondary">
          {details}
        </AppText>
      )}
    </View>
    <IconButton icon="close" label={closeLabel} onPress={onClose} />
  </View>
);

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 2 },
});

export default FileHeading;

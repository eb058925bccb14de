import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { createThemedStyles, useColors } from '../../theme/themedStyles';
import { SPACING } from '../../theme/tokens';
import AppText from './AppText';

const LoadingState = ({ message }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <ActivityIndicator
        size="large"
        color={colors.accent}
        accessible
        accessibilityLabel={t('common.loading')}
      />
      {Boolean(message) && <AppText color="secondary">{message}</AppText>}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.page,
    padding: SPACING.page,
    backgroundColor: colors.page,
  },
}));

export default LoadingState;

import { Header, HeaderBackButton } from '@react-navigation/elements';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Icon from '../components/common/Icon';
import { useColumnMargin } from '../hooks/useColumnMargin';
import { SPACING, TOUCH_TARGET } from '../theme/tokens';

const renderBackIcon = () => <Icon name="chevron-back" size={24} color="primary" />;

/** Unlike the default header, it stays within the content column and translates its Back label. */
const StackHeader = ({ navigation, options, back }) => {
  const { t } = useTranslation();
  const margin = useColumnMargin() + SPACING.tight;
  const minWidth = margin + TOUCH_TARGET;

  const renderBackButton = () => (
    <HeaderBackButton
      accessibilityLabel={t('common.back')}
      backImage={renderBackIcon}
      href={back.href}
      onPress={navigation.goBack}
      style={styles.backButton}
    />
  );

  return (
    <Header
      headerLeft={back && renderBackButton}
      headerLeftContainerStyle={{ minWidth, paddingStart: margin }}
      headerRightContainerStyle={{ minWidth, paddingEnd: margin }}
      headerTitleContainerStyle={styles.title}
      {...options}
    />
  );
};

const styles = StyleSheet.create({
  backButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    justifyContent: 'center',
    marginHorizontal: 0,
  },
  title: { flexShrink: 1, marginHorizontal: SPACING.tight },
});

export const renderStackHeader = (headerProps) => <StackHeader {...headerProps} />;

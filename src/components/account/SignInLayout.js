import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import logo from '../../../assets/logo.png';
import { createThemedStyles } from '../../theme/themedStyles';
import { RAISED, SPACING } from '../../theme/tokens';
import AppText from '../common/AppText';
import Band from '../common/Band';
import Card from '../common/Card';
import FormScreen from '../form/FormScreen';
import LanguageChips from './LanguageChips';

const SignInLayout = ({ form, title, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  const band = (
    <Band>
      <View style={styles.brand}>
        <Image source={logo} aria-hidden style={styles.logo} />
        <AppText role="heading" variant="title" color="onBand">
          {t('common.appName')}
        </AppText>
        <AppText color="onBand" style={styles.tagline}>
          {t('signIn.tagline')}
        </AppText>
      </View>
    </Band>
  );

  return (
    <SafeAreaView edges={['top']} style={styles.page}>
      <FormScreen form={form} band={band}>
        <Card style={styles.card}>
          <AppText role="heading" aria-level={2} variant="section">
            {title}
          </AppText>
          {children}
        </Card>
        <View style={styles.languages}>
          <LanguageChips />
        </View>
      </FormScreen>
    </SafeAreaView>
  );
};

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.band },
  brand: {
    alignItems: 'center',
    gap: SPACING.inline,
    paddingTop: 40,
    paddingBottom: SPACING.inline,
  },
  logo: { width: 72, height: 72 },
  tagline: { textAlign: 'center', maxWidth: 320 },
  card: { ...RAISED, alignSelf: 'center', width: '100%', maxWidth: 440, gap: 12, padding: 20 },
  languages: { alignItems: 'center' },
}));

export default SignInLayout;

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import LoadingState from '../components/common/LoadingState';
import LoadingBooksScreen from '../screens/account/LoadingBooksScreen';
import { selectProfile } from '../store/booksSelectors';
import { selectIsRestoringSession, selectUser } from '../store/sessionSlice';
import { selectIsLoaded } from '../store/syncSlice';
import { useIsDarkMode } from '../theme/themedStyles';
import { LINKING } from './linking';
import { DARK_NAVIGATION_THEME, HEADER_OPTIONS, LIGHT_NAVIGATION_THEME } from './navigationTheme';
import RecordGuard from './RecordGuard';
import { renderStackHeader } from './renderStackHeader';
import { SIGNED_IN_ROUTES } from './routes';
import { PROFILE_SETUP_ROUTES, SIGNED_OUT_ROUTES } from './routes/accountRoutes';

const Stack = createNativeStackNavigator();

const ROUTES_BY_STAGE = {
  signedOut: SIGNED_OUT_ROUTES,
  profileSetup: PROFILE_SETUP_ROUTES,
  ready: SIGNED_IN_ROUTES,
};

const SCREEN_OPTIONS = { ...HEADER_OPTIONS, header: renderStackHeader };

const DOCUMENT_TITLE = {
  formatter: (options) => [options?.title, 'Leiebok'].filter(Boolean).join(' · '),
};

const selectStage = (state) => {
  if (selectIsRestoringSession(state)) return 'restoring';
  if (!selectUser(state)) return 'signedOut';
  if (!selectIsLoaded(state)) return 'loadingBooks';
  return selectProfile(state) ? 'ready' : 'profileSetup';
};

const renderScreenLayout = (layoutProps) => <RecordGuard {...layoutProps} />;

const RootNavigator = () => {
  const { t } = useTranslation();
  const theme = useIsDarkMode() ? DARK_NAVIGATION_THEME : LIGHT_NAVIGATION_THEME;
  const stage = useSelector(selectStage);

  if (stage === 'restoring') return <LoadingState />;
  if (stage === 'loadingBooks') return <LoadingBooksScreen />;
  return (
    // Linking starts with the last stage, so a link survives the sign-in.
    <NavigationContainer
      key={stage}
      theme={theme}
      linking={stage === 'ready' ? LINKING : undefined}
      documentTitle={DOCUMENT_TITLE}
      fallback={<LoadingState />}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
        {ROUTES_BY_STAGE[stage].map(({ name, component, titleKey, options }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ title: t(titleKey), ...options }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;

import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import AppToast from './components/common/AppToast';
import { DialogProvider } from './context/DialogContext';
import { ServicesContext } from './context/ServicesContext';
import RootNavigator from './navigation/RootNavigator';
import { DarkModeContext } from './theme/themedStyles';

const App = ({ store, i18n, services }) => (
  <StoreProvider store={store}>
    <I18nextProvider i18n={i18n}>
      <ServicesContext value={services}>
        <DarkModeContext value={useColorScheme() === 'dark'}>
          <SafeAreaProvider>
            <StatusBar style="auto" />
            <DialogProvider>
              <RootNavigator />
            </DialogProvider>
            <AppToast />
          </SafeAreaProvider>
        </DarkModeContext>
      </ServicesContext>
    </I18nextProvider>
  </StoreProvider>
);

export default App;

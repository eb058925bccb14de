import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// By default NetInfo polls a Google URL. The sync engine learns of reachability from its requests.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  watchIsOnline: (onChange) => {
    const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
      onChange(isConnected !== false),
    );
    // iOS sends no network events to an app in the background.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  },
};

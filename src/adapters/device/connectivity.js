import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google URL. The sync engine learns of reachability from its requests.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  watchIsOnline: (onChange) =>
    NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
};

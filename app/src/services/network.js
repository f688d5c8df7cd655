import NetInfo from '@react-native-community/netinfo';

// Left on, this check would call a Google address every minute.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Reports whether the device has a network, now and at each change. */
export const watchNetwork = listener =>
  NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false));

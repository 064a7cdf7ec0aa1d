import NetInfo from '@react-native-community/netinfo';

// By default the library tests the connection against a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchConnection = onChange =>
  NetInfo.addEventListener(({ isConnected }) =>
    onChange(isConnected !== false),
  );

/** A phone has no server until its owner names one. */
export const defaultServerUrl = '';

// Older iOS versions do not apply their HTTPS rule to a bare IP address.
export const allowsPlainHttp = __DEV__;

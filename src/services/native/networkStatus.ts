import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../networkStatus';

export const nativeNetworkStatus: NetworkStatus = {
  subscribe(listener) {
    // isConnected is null until the system has answered.
    return NetInfo.addEventListener(state =>
      listener(state.isConnected !== false),
    );
  },
};

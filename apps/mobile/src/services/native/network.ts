import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../device-services';

export function createNetworkMonitor(): NetworkMonitor {
  // By default the library polls a Google URL. The app's own requests show whether its server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown.
    onConnectivityChange: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}

import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatusService } from '../networkStatus';

export function createNativeNetworkStatus(): NetworkStatusService {
  // The default reachability probe calls a third-party host and times out on weak connections.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}

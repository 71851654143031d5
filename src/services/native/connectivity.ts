import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../connectivity.service';

export function createConnectivity(apiUrl: string): Connectivity {
  // NetInfo's default reachability URL belongs to a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
    useNativeReachability: false,
  });

  return {
    // Both fields are null until the first check ends, which counts as online.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}

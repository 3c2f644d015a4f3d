import NetInfo from '@react-native-community/netinfo';

export function createNetwork(apiBaseUrl) {
  // By default NetInfo probes a Google host. Android ignores the URL with native reachability.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
    useNativeReachability: false,
  });

  return {
    /** Calls `listener(isConnected)` on each change. */
    subscribe: listener =>
      NetInfo.addEventListener(state =>
        listener(
          state.isConnected !== false && state.isInternetReachable !== false,
        ),
      ),
  };
}

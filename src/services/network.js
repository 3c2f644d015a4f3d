import NetInfo from '@react-native-community/netinfo';

/**
 * Calls `listener(isConnected)` when the connection or its type changes. NetInfo also repeats
 * states and reports each probe that starts, which would reopen the websocket every time.
 */
function subscribeToConnectivity(listener) {
  let lastState = null;
  return NetInfo.addEventListener(({ type, isInternetReachable }) => {
    const isKnown = typeof isInternetReachable === 'boolean';
    const isChanged =
      type !== lastState?.type ||
      isInternetReachable !== lastState?.isInternetReachable;
    if (isKnown && isChanged) {
      lastState = { type, isInternetReachable };
      listener(isInternetReachable);
    }
  });
}

export function createNetwork(apiBaseUrl) {
  // By default NetInfo probes a Google host. Android ignores the URL with native reachability.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
    useNativeReachability: false,
  });

  return { subscribe: subscribeToConnectivity };
}

import { ROUTES } from '@jianglin/contract';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Reports reachability and foreground state to react-query. Returns the function that stops. */
export function monitorConnectivity(apiUrl: string): () => void {
  // The default probe and Android's own check both call Google, which China cannot reach.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: apiUrl + ROUTES.checkHealth.path,
    reachabilityMethod: ROUTES.checkHealth.method,
    reachabilityShortTimeout: 2000,
    reachabilityRequestTimeout: 10_000,
  });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isInternetReachable }) => {
    // The value is unknown while a probe is running.
    if (typeof isInternetReachable === 'boolean') onlineManager.setOnline(isInternetReachable);
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState !== 'background');
    if (appState === 'active') probeServer();
  });
  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}

export function probeServer(): void {
  void NetInfo.refresh();
}

import { ROUTES } from '@jianglin/contract';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';
import { AppState } from 'react-native';

/** Makes the server's reachability and the app's state drive react-query. */
export function monitorConnectivity(apiUrl: string): void {
  // The default probe and Android's own check both call Google, which China cannot reach.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: apiUrl + ROUTES.checkHealth.path,
    reachabilityMethod: ROUTES.checkHealth.method,
    reachabilityTest: async ({ status }) => status === HttpStatusCode.NoContent,
    reachabilityShortTimeout: 2000,
    reachabilityRequestTimeout: 10_000,
  });

  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isInternetReachable }) => {
      // The value is unknown while a probe is running.
      if (typeof isInternetReachable === 'boolean') setOnline(isInternetReachable);
    }),
  );

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      setFocused(appState !== 'background');
      if (appState === 'active') probeServer();
    });
    return () => subscription.remove();
  });
}

export function probeServer(): void {
  void NetInfo.refresh();
}

import { ROUTES } from '@jianglin/contract';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import axios, { HttpStatusCode } from 'axios';
import { AppState } from 'react-native';

const PROBE_TIMEOUT_MS = 10_000;
const PROBE_RETRY_DELAY_MS = 2000;

/** Undefined until monitoring starts, so that nothing is sent before the user has consented. */
let monitoredUrl: string | undefined;
let probeCount = 0;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

/** Any status but 204 comes from a proxy or a captive portal. */
function checkHealth(apiUrl: string): Promise<boolean> {
  return axios.get(ROUTES.checkHealth.path, { baseURL: apiUrl, timeout: PROBE_TIMEOUT_MS }).then(
    ({ status }) => status === HttpStatusCode.NoContent,
    () => false,
  );
}

/** Sets the online state from the server's health route, and repeats until that answers. */
export function probeServer(): void {
  if (!monitoredUrl) return;
  clearTimeout(retryTimer);
  probeCount += 1;
  const probeNumber = probeCount;
  void checkHealth(monitoredUrl).then((isReachable) => {
    if (probeNumber !== probeCount) return;
    onlineManager.setOnline(isReachable);
    if (!isReachable) retryTimer = setTimeout(probeServer, PROBE_RETRY_DELAY_MS);
  });
}

/**
 * Makes the server's reachability and the app's state drive react-query.
 *
 * NetInfo's `isInternetReachable` is not used. On Android it repeats the system's own check, even
 * with `useNativeReachability` off, and stock Android checks Google, which China cannot reach.
 */
export function monitorConnectivity(apiUrl: string): void {
  monitoredUrl = apiUrl;
  NetInfo.configure({ reachabilityShouldRun: () => false });

  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) setOnline(false);
      probeServer();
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

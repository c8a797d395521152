import { expect, jest, test } from '@jest/globals';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { monitorConnectivity } from '@/services/connectivity';
import { installFakeApi } from '@/test/fakes/fakeApi';

async function startMonitoring(isInternetReachable: boolean) {
  monitorConnectivity('http://127.0.0.1');
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  listener?.({ isConnected: true, isInternetReachable } as NetInfoState);
  await jest.advanceTimersByTimeAsync(0);
}

test("the app is online when the server answers, although Android's own check failed", async () => {
  installFakeApi();
  onlineManager.setOnline(false);
  await startMonitoring(false);

  expect(onlineManager.isOnline()).toBe(true);
});

test('the app is offline when the network works and the server does not answer', async () => {
  installFakeApi().setReachable(false);
  onlineManager.setOnline(true);
  await startMonitoring(true);

  expect(onlineManager.isOnline()).toBe(false);
});

test('the app comes back online without a network event', async () => {
  const api = installFakeApi();
  api.setReachable(false);
  await startMonitoring(true);
  api.setReachable(true);
  await jest.advanceTimersByTimeAsync(2000);

  expect(onlineManager.isOnline()).toBe(true);
});

test("NetInfo's own probe, which calls Google, is off", async () => {
  installFakeApi();
  await startMonitoring(true);

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

import { jest } from '@jest/globals';
import type { DataTopic, Language, PushMessage, User } from '@jianglin/contract';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { io } from 'socket.io-client';
import { createApp } from '@/app/createApp';
import { writePreferences } from '@/services/preferences';
import { writeSession } from '@/services/sessionStore';
import { installFakeApi, type RouteAnswers } from './fakeApi';
import { createFakePorts } from './fakePorts';
import { createFakeSocket } from './fakeSocket';
import { buildAppConfig, buildCatalogue, buildCustomer, buildQueueCounts } from './records';

interface RenderOptions {
  /** The account on the fake server. */
  user?: User;
  isSignedIn?: boolean;
  hasConsented?: boolean;
  isOnline?: boolean;
  language?: Language;
  /** The link that launches the app, such as `order/<id>`. */
  path?: string;
  answers?: RouteAnswers;
  ports?: ReturnType<typeof createFakePorts>;
}

function createDefaultAnswers(initialUser: User): RouteAnswers {
  let user = initialUser;
  return {
    requestSignInCode: { retryAfterSeconds: 60, expiresInSeconds: 300 },
    signIn: () => ({ token: 'new-token', user }),
    getMe: () => user,
    updateMe: ({ body }) => (user = { ...user, ...body }),
    addRole: ({ body }) => (user = { ...user, roles: [...user.roles, body.role] }),
    getAppConfig: buildAppConfig(),
    getCatalogue: buildCatalogue(),
    getBadges: { unreadNotificationCount: 0, unreadMessageCount: 0 },
    getFeedSummary: { jobCount: 0 },
    getPriceGuide: { range: null },
    getQueueCounts: buildQueueCounts(),
  };
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Mounts the real app on fake ports, a fake API and a fake socket. */
export async function renderApp({
  user = buildCustomer(),
  isSignedIn = true,
  hasConsented = true,
  language = 'en',
  answers,
  ports = createFakePorts(),
  ...launchOptions
}: RenderOptions = {}) {
  const api = installFakeApi({ ...createDefaultAnswers(user), ...answers });
  const socket = createFakeSocket();
  jest.mocked(io).mockReturnValue(socket as unknown as ReturnType<typeof io>);
  await writePreferences({ chosenLanguage: language, isLargeText: false, hasConsented });
  if (isSignedIn) {
    await writeSession(ports, { token: 'token', user, preferredRole: null, pushToken: 'push' });
  }

  async function launchApp({ path, isOnline = true }: Pick<RenderOptions, 'path' | 'isOnline'>) {
    jest.mocked(getLinkingURL).mockReturnValue(path ? `jianglin://${path}` : null);
    api.setReachable(isOnline);
    onlineManager.setOnline(isOnline);
    const App = createApp(ports);
    await render(<App />);
    await advanceTime(0);
  }

  await launchApp(launchOptions);

  return {
    api,
    ports,
    socket,
    /** Starts again with only what was stored on the device. */
    async restartApp(options: Pick<RenderOptions, 'path' | 'isOnline'> = {}) {
      // Lets the throttled write of the query cache run.
      await advanceTime(1000);
      await screen.unmount();
      await launchApp(options);
    },
    setOnline: (isOnline: boolean) =>
      act(async () => {
        api.setReachable(isOnline);
        const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
        listener?.({ isConnected: isOnline } as NetInfoState);
        await jest.advanceTimersByTimeAsync(0);
      }),
    emitDataChanged: (...topics: DataTopic[]) =>
      act(() => socket.emitFromServer('data:changed', { topics })),
    deliverPush: (message: PushMessage) => act(() => ports.pushChannel.deliverMessage(message)),
  };
}

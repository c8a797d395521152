import type { DataTopic, PushMessage } from '@jianglin/contract';
import type { ApiClient } from '@/services/api/client';
import type { AppSocket } from '@/services/api/socket';
import type { PushChannel } from '@/services/ports';

const POLL_INTERVAL_MS = 15_000;

/** Delivers new rows of the server's outbox, when the socket reports them or by polling. */
export function createLocalPushChannel(api: ApiClient, socket: AppSocket): PushChannel {
  const handlers = new Set<(message: PushMessage) => void>();
  /** Null until the first read, whose rows predate this page and are not delivered. */
  let knownIds: Set<string> | null = null;
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  async function deliverNotifications(): Promise<void> {
    const { items } = await api.callRoute('listNotifications', {});
    knownIds ??= new Set(items.map(({ id }) => id));
    for (const notification of items.toReversed()) {
      if (knownIds.has(notification.id)) continue;
      knownIds.add(notification.id);
      if (notification.isSilent || notification.readAt) continue;
      handlers.forEach((handler) => handler(notification));
    }
  }

  function pollOutbox(): void {
    // The next poll repeats a failed read.
    void Promise.allSettled([deliverNotifications()]);
  }

  function handleDataChanged({ topics }: { topics: DataTopic[] }): void {
    if (topics.includes('notifications')) pollOutbox();
  }

  function stopListening(): void {
    clearInterval(pollTimer);
    socket.off('data:changed', handleDataChanged);
    socket.off('connect', pollOutbox);
  }

  return {
    async register(token) {
      stopListening();
      pollTimer = setInterval(pollOutbox, POLL_INTERVAL_MS);
      socket.on('data:changed', handleDataChanged);
      socket.on('connect', pollOutbox);
      await deliverNotifications();
      await api.callRoute('registerDevice', { body: { token, platform: 'local' } });
    },
    async unregister() {
      stopListening();
      await api.callRoute('unregisterDevice', {});
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}

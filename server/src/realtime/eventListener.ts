import { setTimeout as sleep } from 'node:timers/promises';

import pg from 'pg';

import { EVENT_CHANNEL, type ServerEvent } from './events';

const RECONNECT_DELAY_MS = 500;
const HEARTBEAT_INTERVAL_MS = 1000;
const CONNECTION_TIMEOUT_MS = 10_000;

interface ListenerCallbacks {
  onEvent(event: ServerEvent): void;
  /** Listening has resumed, and any event published during the gap is lost. */
  onReconnect(): void;
  onError(error: unknown): void;
}

async function connectListener(
  databaseUrl: string,
  { onEvent, onError }: ListenerCallbacks,
): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    application_name: 'jianglin-events',
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: CONNECTION_TIMEOUT_MS,
  });
  client.on('error', onError);
  client.on('notification', ({ payload }) => onEvent(JSON.parse(String(payload))));
  try {
    await client.connect();
    await client.query(`listen ${EVENT_CHANNEL}`);
    return client;
  } catch (error) {
    await client.end();
    throw error;
  }
}

/** Listens for the events of all server processes. Returns a function that stops listening. */
export async function startEventListener(
  databaseUrl: string,
  callbacks: ListenerCallbacks,
): Promise<() => Promise<void>> {
  const stopController = new AbortController();
  let client: pg.Client | undefined = await connectListener(databaseUrl, callbacks);

  async function checkConnection(): Promise<void> {
    try {
      if (client) {
        await client.query('select 1');
      } else {
        client = await connectListener(databaseUrl, callbacks);
        callbacks.onReconnect();
      }
    } catch (error) {
      callbacks.onError(error);
      await client?.end();
      client = undefined;
    }
  }

  async function maintainConnection(): Promise<void> {
    const { signal } = stopController;
    while (!signal.aborted) {
      await checkConnection();
      const delayMs = client ? HEARTBEAT_INTERVAL_MS : RECONNECT_DELAY_MS;
      // `sleep` rejects only on abort, which ends the loop.
      await sleep(delayMs, undefined, { signal }).catch(() => {});
    }
    await client?.end();
  }

  const maintenance = maintainConnection();
  return () => {
    stopController.abort();
    return maintenance;
  };
}

import type { DataTopic } from '@jianglin/contract';
import debounce from 'lodash.debounce';
import { invalidateTopics, isRouteQuery } from './api/queryTopics';
import { MAX_RECONNECTION_DELAY_MS } from './api/socket';
import type { Connection } from './connection';
import { probeServer } from './connectivity';

const BURST_GAP_MS = 300;
const MAX_BURST_DELAY_MS = 3000;

/** Connects the socket and keeps the cache in step with it. Returns the function that stops. */
export function startLiveUpdates({ socket, queryClient }: Connection): () => void {
  const changedTopics = new Set<DataTopic>();
  const flushTopics = debounce(
    () => {
      void invalidateTopics(queryClient, [...changedTopics]);
      changedTopics.clear();
    },
    BURST_GAP_MS,
    { leading: true, maxWait: MAX_BURST_DELAY_MS },
  );
  const scheduleReconnection = debounce(() => socket.connect(), MAX_RECONNECTION_DELAY_MS);

  function handleDataChanged({ topics }: { topics: DataTopic[] }): void {
    topics.forEach((topic) => changedTopics.add(topic));
    flushTopics();
  }

  function handleConnect(): void {
    void queryClient.invalidateQueries({ predicate: isRouteQuery }, { cancelRefetch: false });
  }

  function handleConnectionFailure(): void {
    if (socket.active) return;
    // Socket.IO does not retry a connection that the server refused or closed. If the token was
    // revoked, reading the account signs out.
    void invalidateTopics(queryClient, ['account']);
    scheduleReconnection();
  }

  function handleDisconnect(): void {
    probeServer();
    handleConnectionFailure();
  }

  socket.on('data:changed', handleDataChanged);
  socket.on('connect', handleConnect);
  socket.on('connect_error', handleConnectionFailure);
  socket.on('disconnect', handleDisconnect);
  socket.connect();

  return () => {
    socket.off('data:changed', handleDataChanged);
    socket.off('connect', handleConnect);
    socket.off('connect_error', handleConnectionFailure);
    socket.off('disconnect', handleDisconnect);
    flushTopics.cancel();
    scheduleReconnection.cancel();
    socket.disconnect();
  };
}

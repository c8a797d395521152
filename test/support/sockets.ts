import type { ClientToServerEvents, ServerToClientEvents } from '@jianglin/contract';
import { io, type Socket } from 'socket.io-client';

import type { ApiClient } from '@/dev/api/apiClient';

/** Resolves once connected, and rejects when the handshake is refused. It does not reconnect. */
export function connectSocket({ baseUrl, token }: ApiClient) {
  const socket: Socket<ServerToClientEvents, ClientToServerEvents> = io(baseUrl, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  return new Promise<typeof socket>((resolve, reject) => {
    socket.once('connect', () => resolve(socket)).once('connect_error', reject);
  });
}

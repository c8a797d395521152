import type { ClientToServerEvents, ServerToClientEvents } from '@jianglin/contract';
import { io, type Socket } from 'socket.io-client';

export type AppSocket = Socket<ServerToClientEvents, ClientToServerEvents>;

export const MAX_RECONNECTION_DELAY_MS = 10_000;

export function createSocket(apiUrl: string, token: string | null): AppSocket {
  return io(apiUrl, {
    auth: { token },
    autoConnect: false,
    forceNew: true,
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    reconnectionDelay: 500,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
}

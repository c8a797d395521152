import { jest } from '@jest/globals';
import { EventEmitter } from 'node:events';

/** An in-process stand-in for the part of a Socket.IO client that the app uses. */
export function createFakeSocket() {
  const emitter = new EventEmitter();
  const socket = {
    connected: false,
    active: false,
    on: emitter.on.bind(emitter),
    off: emitter.off.bind(emitter),
    connect() {
      Object.assign(socket, { connected: true, active: true });
      emitter.emit('connect');
    },
    disconnect() {
      socket.connected = false;
      emitter.emit('disconnect');
    },
    timeout: () => socket,
    /** Give this an implementation to play the server's side of `chat:join` and `chat:send`. */
    emitWithAck: jest.fn<(event: string, payload: never) => Promise<unknown>>(
      () => new Promise(() => {}),
    ),
    emitFromServer: emitter.emit.bind(emitter),
  };
  return socket;
}

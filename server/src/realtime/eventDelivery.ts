import type { FastifyBaseLogger } from 'fastify';

import { getMessage } from '../chat/messages';
import type { Database } from '../db/database';
import type { Scheduler } from '../scheduler/scheduler';
import type { ServerEvent } from './events';
import type { SocketServer } from './socketServer';

/**
 * Closes the transports in `room`, for when they may have missed an event. Each client then
 * reconnects, authenticates again and reads what it missed.
 */
export function forceReconnect(io: SocketServer, room: string): void {
  for (const socketId of [...(io.sockets.adapter.rooms.get(room) ?? [])]) {
    io.sockets.sockets.get(socketId)?.conn.close();
  }
}

/** Returns the function that applies an event to this process's sockets and scheduler. */
export function createEventHandler(
  io: SocketServer,
  db: Database,
  scheduler: Scheduler,
  log: FastifyBaseLogger,
): (event: ServerEvent) => void {
  const lastDeliveries = new Map<string, Promise<void>>();

  async function deliverMessage(orderId: string, sequence: number): Promise<void> {
    if (!io.sockets.adapter.rooms.has(orderId)) return;
    try {
      io.to(orderId).emit('chat:message', await getMessage(db, orderId, sequence));
    } catch (error) {
      log.error({ err: error, orderId, sequence }, 'Chat message delivery failed');
      forceReconnect(io, orderId);
    }
  }

  /** Messages are too large for an event, so they are read back, in sequence within each order. */
  async function queueDelivery(orderId: string, sequence: number): Promise<void> {
    const previousDelivery = lastDeliveries.get(orderId) ?? Promise.resolve();
    const delivery = previousDelivery.then(() => deliverMessage(orderId, sequence));
    lastDeliveries.set(orderId, delivery);
    await delivery;
    if (lastDeliveries.get(orderId) === delivery) lastDeliveries.delete(orderId);
  }

  return (event) => {
    switch (event.type) {
      case 'dataChanged':
        io.to(event.rooms).emit('data:changed', { topics: event.topics });
        break;
      case 'messageStored':
        void queueDelivery(event.orderId, event.sequence);
        break;
      case 'accessRevoked':
        io.in(event.room).disconnectSockets(true);
        break;
      case 'workQueued':
        scheduler.wakeTask(event.queueName);
        break;
    }
  };
}

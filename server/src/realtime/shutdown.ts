import type { Duplex } from 'node:stream';

import type { FastifyInstance } from 'fastify';

import type { SocketServer } from './socketServer';

const SWEEP_INTERVAL_MS = 50;

/**
 * Makes `app.close()` wait only for requests in progress. By default it also waits for each
 * connection that turns idle later, for a polling client that reconnects on such a connection, and
 * for an unreachable phone to answer the WebSocket closing handshake.
 */
export function closeConnectionsOnShutdown(app: FastifyInstance, io: SocketServer): void {
  const upgradedConnections = new Set<Duplex>();
  let sweepTimer: NodeJS.Timeout | undefined;

  app.server.on('upgrade', (_request, connection) => {
    upgradedConnections.add(connection);
    connection.once('close', () => upgradedConnections.delete(connection));
  });

  app.addHook('preClose', async () => {
    io.engine.close();
    sweepTimer = setInterval(() => {
      io.engine.close();
      app.server.closeIdleConnections();
      for (const connection of upgradedConnections) connection.destroy();
    }, SWEEP_INTERVAL_MS);
  });
  app.addHook('onClose', async () => clearInterval(sweepTimer));
}

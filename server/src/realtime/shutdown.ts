import type { Socket } from 'node:net';

import type { FastifyInstance } from 'fastify';

import type { SocketServer } from './socketServer';

const SWEEP_INTERVAL_MS = 50;

/**
 * Makes `app.close()` wait only for requests in progress. By default it also waits for a connection
 * that has sent nothing or turns idle later, for a polling client that reconnects on one, and for
 * an unreachable phone to answer the WebSocket closing handshake.
 */
export function closeConnectionsOnShutdown(app: FastifyInstance, io: SocketServer): void {
  const connections = new Set<Socket>();
  const upgradedConnections = new WeakSet<Socket>();
  let sweepTimer: NodeJS.Timeout | undefined;

  function closeInactiveConnections(): void {
    io.engine.close();
    app.server.closeIdleConnections();
    for (const connection of connections) {
      if (connection.bytesRead === 0 || upgradedConnections.has(connection)) connection.destroy();
    }
  }

  app.server.on('connection', (connection) => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });
  app.server.on('upgrade', (request) => upgradedConnections.add(request.socket));

  app.addHook('preClose', async () => {
    io.engine.close();
    sweepTimer = setInterval(closeInactiveConnections, SWEEP_INTERVAL_MS);
  });
  app.addHook('onClose', async () => clearInterval(sweepTimer));
}

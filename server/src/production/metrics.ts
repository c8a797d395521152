import createFastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

import type { Server } from '../createServer';
import { countRows } from '../db/expressions';

async function countQueuedRows({ db }: Server): Promise<Record<string, number>> {
  return {
    fan_out: await countRows(db, db.selectFrom('fanOutQueue')),
    push: await countRows(db, db.selectFrom('notifications').where('dueAt', 'is not', null)),
    mail: await countRows(db, db.selectFrom('mailOutbox')),
  };
}

/** Instruments `server`, and returns a separate app for `/metrics` to keep it off the public port. */
export function createMetricsApp(server: Server): FastifyInstance {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer an HTTP request',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  const socketCount = new Gauge({ name: 'socket_connections', help: 'Open sockets', registers });
  const queueLength = new Gauge({
    name: 'queue_length',
    help: 'Rows waiting in each queue',
    labelNames: ['queue'],
    registers,
  });

  server.app.addHook('onResponse', (request, reply, done) => {
    const labels = {
      method: request.method,
      route: request.routeOptions.url ?? 'unknown',
      status: reply.statusCode,
    };
    requestDuration.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  return createFastify({ forceCloseConnections: true }).get('/metrics', async (_request, reply) => {
    socketCount.set(server.getSocketCount());
    queueLength.reset();
    // The process metrics matter most while the database is down, so they are still served.
    const queuedRowCounts = await countQueuedRows(server).catch(() => ({}));
    for (const [queue, rowCount] of Object.entries(queuedRowCounts))
      queueLength.set({ queue }, rowCount);
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}

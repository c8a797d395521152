import type { FastifyInstance } from 'fastify';

import { accountRoutes } from './accounts/routes';
import { authRoutes } from './auth/routes';
import { catalogueRoutes } from './catalogue/routes';
import { chatRoutes } from './chat/routes';
import type { Context } from './core/context';
import type { ServerPorts } from './core/ports';
import { createDatabase, type Database } from './db/database';
import { createHttpApp } from './http/createHttpApp';
import { registerRoutes } from './http/registerRoutes';
import type { RouteHandlers } from './http/routeHandlers';
import { systemRoutes } from './http/systemRoutes';
import { jobRoutes } from './jobs/routes';
import { moderationRoutes } from './moderation/routes';
import { notificationRoutes } from './notifications/routes';
import { operatorRoutes } from './operator/routes';
import { orderRoutes } from './orders/routes';
import { photoRoutes } from './photos/routes';
import { createEventHandler, forceReconnect } from './realtime/eventDelivery';
import { startEventListener } from './realtime/eventListener';
import { EVERYONE_ROOM } from './realtime/events';
import { closeConnectionsOnShutdown } from './realtime/shutdown';
import { createSocketServer } from './realtime/socketServer';
import { requestRoutes } from './requests/routes';
import { startScheduler } from './scheduler/scheduler';
import { TASKS } from './scheduler/tasks';
import { workerRoutes } from './workers/routes';

const ROUTE_HANDLERS: RouteHandlers = {
  ...systemRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...photoRoutes,
  ...catalogueRoutes,
  ...workerRoutes,
  ...requestRoutes,
  ...jobRoutes,
  ...orderRoutes,
  ...chatRoutes,
  ...notificationRoutes,
  ...moderationRoutes,
  ...operatorRoutes,
};

export interface Server {
  /** `app.close()` also stops the sockets, the scheduler and the database pool. */
  app: FastifyInstance;
  db: Database;
  runDueTasks(): Promise<void>;
  stopScheduler(): Promise<void>;
  getSocketCount(): number;
}

/** Assembles a server on a migrated database. The caller makes `app` listen. */
export async function createServer(ports: ServerPorts): Promise<Server> {
  const app = await createHttpApp(ports);
  const logConnectionError = (error: unknown): void =>
    app.log.warn({ err: error }, 'Database connection failed');
  const db = createDatabase(ports.databaseUrl, logConnectionError);
  const createContext = (): Context => ({ db, ports, now: ports.clock.getNow() });

  registerRoutes(app, ROUTE_HANDLERS, createContext);
  const io = createSocketServer(app, createContext);
  const scheduler = startScheduler(TASKS, createContext, app.log);
  const stopEventListener = await startEventListener(ports.databaseUrl, {
    onEvent: createEventHandler(io, db, scheduler, app.log),
    onReconnect: () => forceReconnect(io, EVERYONE_ROOM),
    onError: logConnectionError,
  });

  closeConnectionsOnShutdown(app, io);
  app.addHook('onClose', async () => {
    await Promise.all([scheduler.stop(), stopEventListener()]);
    await db.destroy();
  });
  return {
    app,
    db,
    runDueTasks: scheduler.runDueTasks,
    stopScheduler: scheduler.stop,
    getSocketCount: () => io.sockets.sockets.size,
  };
}

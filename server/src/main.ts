import type { FastifyInstance } from 'fastify';

import { createServer } from './createServer';
import { migrateDatabase } from './db/migrate';
import { exitOnUnusableSetting, readConfiguration } from './production/configuration';
import { createMetricsApp } from './production/metrics';
import { createProductionPorts } from './production/productionPorts';
import { assertSecretKeyIsUnchanged } from './production/secretKeyCheck';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** A repeated signal is ignored, because npm forwards the one that a terminal also sends. */
function closeOnSignal(app: FastifyInstance): void {
  let isClosing = false;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      if (isClosing) return;
      isClosing = true;
      app.log.info({ signal }, 'Shutting down');
      setTimeout(() => {
        app.log.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out');
        process.exit(1);
      }, SHUTDOWN_TIMEOUT_MS).unref();
      void app.close();
    });
  }
}

const configuration = readConfiguration();
const ports = await createProductionPorts(configuration);
await migrateDatabase(configuration.DATABASE_URL).catch((error) =>
  exitOnUnusableSetting('DATABASE_URL', error),
);
const server = await createServer(ports);
const { app, db } = server;
await assertSecretKeyIsUnchanged({ db, ports }).catch((error) =>
  exitOnUnusableSetting('SECRET_KEY', error),
);

if (configuration.METRICS_PORT !== undefined) {
  const metricsApp = createMetricsApp(server);
  app.addHook('onClose', () => metricsApp.close());
  const metricsUrl = await metricsApp
    .listen({ host: configuration.METRICS_HOST, port: configuration.METRICS_PORT })
    .catch((error) => exitOnUnusableSetting('METRICS_HOST or METRICS_PORT', error));
  app.log.info({ metricsUrl }, 'Metrics listening');
}
closeOnSignal(app);
await app
  .listen({ host: configuration.HOST, port: configuration.PORT })
  .catch((error) => exitOnUnusableSetting('HOST or PORT', error));

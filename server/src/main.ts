import { createServer } from './createServer';
import { migrateDatabase } from './db/migrate';
import { readConfiguration } from './production/configuration';
import { createMetricsApp } from './production/metrics';
import { createProductionPorts } from './production/productionPorts';

const SHUTDOWN_TIMEOUT_MS = 20_000;

const configuration = readConfiguration();
await migrateDatabase(configuration.DATABASE_URL);
const server = await createServer(await createProductionPorts(configuration));
const { app } = server;

if (configuration.METRICS_PORT !== undefined) {
  const metricsApp = createMetricsApp(server);
  app.addHook('onClose', () => metricsApp.close());
  const metricsUrl = await metricsApp.listen({
    host: configuration.METRICS_HOST,
    port: configuration.METRICS_PORT,
  });
  app.log.info({ metricsUrl }, 'Metrics listening');
}
await app.listen({ host: configuration.HOST, port: configuration.PORT });

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => {
    app.log.info({ signal }, 'Shutting down');
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    void app.close();
  });
}

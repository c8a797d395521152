import path from 'node:path';

import { concurrently } from 'concurrently';

import { EXPO_ENVIRONMENT } from './expoEnvironment';

const apiPort = process.env.PORT ?? '3000';
const appPort = Number(process.env.APP_PORT ?? 8081);

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'npm run --silent dev:server',
      env: { PORT: apiPort, APP_URL: `http://localhost:${appPort}` },
    },
    {
      name: 'app',
      command: `expo start --web --localhost --port ${appPort}`,
      cwd: path.join(import.meta.dirname, 'browser'),
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: `http://localhost:${apiPort}` },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);

await result.catch(() => process.exit(1));

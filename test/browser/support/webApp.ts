import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import fastifyStatic from '@fastify/static';

import { EXPO_ENVIRONMENT } from '@/dev/expoEnvironment';
import type { DevServer } from '@/dev/server/devServer';

const BUILD_DIRECTORY = path.resolve('dev/browser/dist');
const BUILD_FILE_PATH = /^\/(_expo|assets|favicon)|\.bundle\?/;

/** With METRO_URL, the app comes from that running bundler, which saves the export. */
const metroUrl = process.env.METRO_URL;

export async function buildWebApp() {
  if (metroUrl) return;
  // Metro's default is one worker on a machine with two cores.
  const workerOption = `--max-workers=${availableParallelism()}`;
  await promisify(execFile)('npx', ['expo', 'export', '--platform=web', workerOption], {
    cwd: path.dirname(BUILD_DIRECTORY),
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
}

/** Serves the browser build from the API's own origin, so each test's app finds its own server. */
export async function serveWebApp({ app }: DevServer) {
  await app.register(fastifyStatic, { root: BUILD_DIRECTORY, serve: false });
  app.addHook('onRequest', async (request, reply) => {
    const isPage = request.headers['sec-fetch-dest'] === 'document';
    if (!isPage && !BUILD_FILE_PATH.test(request.url)) return;
    reply.raw.removeHeader('content-security-policy');
    if (metroUrl)
      return reply.send(
        await fetch(metroUrl + (isPage ? '/' : request.url), {
          headers: { 'accept-encoding': 'identity' },
        }),
      );
    return reply.sendFile(isPage ? 'index.html' : decodeURIComponent(request.url));
  });
}

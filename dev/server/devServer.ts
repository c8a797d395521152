import cors from '@fastify/cors';
import { SERVER_TIME_HEADER } from '@jianglin/contract';
import { createDirectoryPhotoStore } from '@jianglin/server/adapters/directoryPhotoStore';
import { createNotFoundError, parseInput } from '@jianglin/server/core/errors';
import type {
  MailMessage,
  PushDelivery,
  ServerPorts,
  SmsMessage,
} from '@jianglin/server/core/ports';
import { createServer, type Server } from '@jianglin/server/createServer';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { DEV_SETTINGS, MovableClock, RecordingSender } from './standIns';

const LOOPBACK_ADDRESS = /^(::1|(::ffff:)?127\.[\d.]+)$/;
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

const clockInputSchema = z.object({ advanceSeconds: z.number().min(0).max(1e9) });

export interface DevServer extends Server, ServerPorts {
  clock: MovableClock;
  sms: RecordingSender<SmsMessage>;
  mail: RecordingSender<MailMessage>;
  push: RecordingSender<PushDelivery[]>;
  /** Moves the clock, and resolves once everything due has run. */
  advanceClock(seconds: number): Promise<void>;
  findLastCode(phone: string): string | undefined;
}

async function assertCallerIsLoopback(request: FastifyRequest): Promise<void> {
  if (!LOOPBACK_ADDRESS.test(request.socket.remoteAddress ?? '')) throw createNotFoundError();
}

function registerDevRoutes({ app, clock, advanceClock, findLastCode }: DevServer): void {
  const options = { onRequest: assertCallerIsLoopback, schema: { hide: true } };
  app.get<{ Params: { phone: string } }>('/dev/codes/:phone', options, async ({ params }) => {
    const code = findLastCode(params.phone);
    if (!code) throw createNotFoundError();
    return { code };
  });
  app.post('/dev/clock', options, async ({ body }) => {
    await advanceClock(parseInput(clockInputSchema, body, 'en').advanceSeconds);
    return { now: clock.getNow() };
  });
}

/** The real server with the outside world stood in for. The caller makes `app` listen. */
export async function createDevServer(
  databaseUrl: string,
  photoDirectory: string,
): Promise<DevServer> {
  const ports = {
    databaseUrl,
    settings: DEV_SETTINGS,
    clock: new MovableClock(),
    sms: new RecordingSender<SmsMessage>(),
    mail: new RecordingSender<MailMessage>(),
    push: new RecordingSender<PushDelivery[]>(),
    photoStore: createDirectoryPhotoStore(photoDirectory),
  };
  const server = await createServer(ports);
  const devServer: DevServer = {
    ...ports,
    ...server,
    advanceClock: async (seconds) => {
      // Work that is already queued runs at the time when it was queued.
      await server.runDueTasks();
      ports.clock.addSeconds(seconds);
      await server.runDueTasks();
    },
    findLastCode: (phone) => ports.sms.messages.findLast(({ to }) => to === phone)?.params.code,
  };
  await server.app.register(cors, {
    origin: LOOPBACK_ORIGIN,
    methods: '*',
    exposedHeaders: SERVER_TIME_HEADER,
    maxAge: 7200,
  });
  registerDevRoutes(devServer);
  return devServer;
}

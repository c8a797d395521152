import {
  type Acknowledgement,
  chatJoinSchema,
  chatSendSchema,
  type ClientToServerEvents,
  type Language,
  LIMITS,
  type ServerToClientEvents,
} from '@jianglin/contract';
import type { FastifyInstance } from 'fastify';
import { type DefaultEventsMap, Server, type Socket } from 'socket.io';

import { authenticateUser } from '../auth/authenticate';
import { sendMessage } from '../chat/messages';
import { getOwnThread } from '../chat/threads';
import { type Context, isOperator, type UserContext } from '../core/context';
import { parseInput } from '../core/errors';
import { runUserWrite } from '../core/userWrite';
import { createErrorResponse } from '../http/errorResponse';
import { negotiateLanguage } from '../http/language';
import { createEventQueue } from './eventQueue';
import { EVERYONE_ROOM, OPERATORS_ROOM } from './events';

/** A client can send any arguments, so they are unknown until validated. */
type IncomingEvents = Record<keyof ClientToServerEvents, (...eventArguments: unknown[]) => void>;
type SocketData = { rooms: string[] };
export type SocketServer = Server<
  IncomingEvents,
  ServerToClientEvents,
  DefaultEventsMap,
  SocketData
>;
type ClientSocket = Socket<IncomingEvents, ServerToClientEvents, DefaultEventsMap, SocketData>;

/** `auth.language` exists because a WebSocket client cannot always set Accept-Language. */
function getSocketLanguage({ handshake }: ClientSocket): Language {
  const { language } = handshake.auth;
  return negotiateLanguage(
    typeof language === 'string' ? language : handshake.headers['accept-language'],
  );
}

async function joinChat(
  context: UserContext,
  socket: ClientSocket,
  payload: unknown,
): Promise<{ lastSequence: number }> {
  const { orderId } = parseInput(chatJoinSchema, payload, context.language);
  await getOwnThread(context, orderId);
  await socket.join(orderId);
  // Read again after joining, so that no message falls between this answer and the room.
  const { lastSequence } = await getOwnThread(context, orderId);
  return { lastSequence };
}

export function createSocketServer(
  app: FastifyInstance,
  createContext: () => Context,
): SocketServer {
  const io: SocketServer = new Server(app.server, {
    serveClient: false,
    maxHttpBufferSize: LIMITS.jsonBodyBytes,
  });

  function authenticateSocket(socket: ClientSocket): Promise<UserContext> {
    const { token } = socket.handshake.auth;
    const context = { ...createContext(), language: getSocketLanguage(socket) };
    return authenticateUser(context, typeof token === 'string' ? token : '');
  }

  async function runOperation(
    socket: ClientSocket,
    operation: (context: UserContext) => Promise<unknown>,
  ): Promise<Acknowledgement<unknown>> {
    try {
      return { ok: true, data: await operation(await authenticateSocket(socket)) };
    } catch (error) {
      return {
        ok: false,
        error: createErrorResponse(error, getSocketLanguage(socket), app.log).body,
      };
    }
  }

  io.use(async (socket, next) => {
    const result = await runOperation(socket, async (context) => {
      socket.data.rooms = [context.userId, context.sessionId, EVERYONE_ROOM];
      if (isOperator(context)) socket.data.rooms.push(OPERATORS_ROOM);
    });
    next(
      result.ok ? undefined : Object.assign(new Error(result.error.code), { data: result.error }),
    );
  });

  /** A revocation that arrived during the handshake found the socket in no room. */
  async function recheckSession(socket: ClientSocket): Promise<void> {
    const { ok } = await runOperation(socket, async () => {});
    if (!ok) socket.conn.close();
  }

  io.on('connection', (socket) => {
    const enqueueEvent = createEventQueue(() => socket.conn.close());
    void socket.join(socket.data.rooms);
    enqueueEvent(() => recheckSession(socket));

    function handleEvent(
      name: keyof IncomingEvents,
      handler: (context: UserContext, payload: unknown) => Promise<unknown>,
    ): void {
      socket.on(name, (...eventArguments) => {
        enqueueEvent(async () => {
          const result = await runOperation(socket, (context) =>
            handler(context, eventArguments[0]),
          );
          const acknowledge = eventArguments.at(-1);
          if (typeof acknowledge === 'function') acknowledge(result);
        });
      });
    }

    handleEvent('chat:join', (context, payload) => joinChat(context, socket, payload));
    handleEvent('chat:send', (context, payload) => {
      const input = parseInput(chatSendSchema, payload, context.language);
      return runUserWrite(context, (writeContext) => sendMessage(writeContext, input));
    });
  });
  return io;
}

import type { z } from 'zod';

import type { ErrorBody } from './messages/errors';
import type { chatJoinSchema, ChatMessage, chatSendSchema } from './schemas/chat';

/** A group of resources that a client reads again after `data:changed`. */
export type DataTopic =
  | 'account'
  | 'catalogue'
  | 'jobs'
  | 'requests'
  | 'orders'
  | 'threads'
  | 'notifications'
  | 'operator';

export type Acknowledgement<Data> = { ok: true; data: Data } | { ok: false; error: ErrorBody };

export interface ClientToServerEvents {
  /** `lastSequence` tells the client whether it missed messages while disconnected. */
  'chat:join': (
    payload: z.input<typeof chatJoinSchema>,
    acknowledge: (result: Acknowledgement<{ lastSequence: number }>) => void,
  ) => void;
  /** A repeated `clientId` stores nothing and is acknowledged with the first message. */
  'chat:send': (
    payload: z.input<typeof chatSendSchema>,
    acknowledge: (result: Acknowledgement<ChatMessage>) => void,
  ) => void;
}

export interface ServerToClientEvents {
  'chat:message': (message: ChatMessage) => void;
  'data:changed': (event: { topics: DataTopic[] }) => void;
}

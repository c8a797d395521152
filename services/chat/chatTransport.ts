import {
  ERRORS,
  type Acknowledgement,
  type ChatMessage,
  type ChatSendInput,
  type Page,
} from '@jianglin/contract';
import { ApiError } from '@/services/api/apiError';
import type { ApiClient } from '@/services/api/client';
import type { AppSocket } from '@/services/api/socket';
import { uploadPhoto } from '@/services/photoUpload';
import type { FileStore } from '@/services/ports';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

/** The wait before a call is repeated after a timeout or a 5xx error. */
export const RETRY_DELAY_MS = 3000;

/** The chat's calls to the server. A refusal rejects with an ApiError, on HTTP and socket alike. */
export interface ChatTransport {
  isConnected: () => boolean;
  /** Each `on…` method returns the function that removes `listener`. */
  onConnectionChange: (listener: () => void) => () => void;
  onMessage: (listener: (message: ChatMessage) => void) => () => void;
  joinRoom: (orderId: string) => Promise<{ lastSequence: number }>;
  sendMessage: (input: ChatSendInput) => Promise<ChatMessage>;
  /** Returns the photo's URL. */
  uploadPhoto: (fileName: string) => Promise<string>;
  /** Newest first. Without `cursor`, the latest page. */
  fetchPage: (orderId: string, cursor?: string) => Promise<Page<ChatMessage>>;
}

function unwrapAcknowledgement<Data>(acknowledgement: Acknowledgement<Data>): Data {
  if (acknowledgement.ok) return acknowledgement.data;
  const { code, message, fields } = acknowledgement.error;
  // A newer server can refuse with a code that this release does not know.
  const { status } = code in ERRORS ? ERRORS[code] : ERRORS.invalid_input;
  throw new ApiError(code, message, status, fields);
}

export function createChatTransport(
  api: ApiClient,
  socket: AppSocket,
  files: FileStore,
): ChatTransport {
  return {
    isConnected: () => socket.connected,
    onConnectionChange(listener) {
      socket.on('connect', listener);
      socket.on('disconnect', listener);
      return () => {
        socket.off('connect', listener);
        socket.off('disconnect', listener);
      };
    },
    onMessage(listener) {
      socket.on('chat:message', listener);
      return () => socket.off('chat:message', listener);
    },
    joinRoom: (orderId) =>
      socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck('chat:join', { orderId })
        .then(unwrapAcknowledgement<{ lastSequence: number }>),
    sendMessage: (input) =>
      socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck('chat:send', input)
        .then(unwrapAcknowledgement<ChatMessage>),
    uploadPhoto: (fileName) => uploadPhoto(api, files, { fileName, purpose: 'chat' }),
    fetchPage: (orderId, cursor) =>
      api.callRoute('listMessages', { params: { id: orderId }, query: { cursor } }),
  };
}

import type { QueryClient } from '@tanstack/react-query';
import { createApiClient, type ApiClient } from './api/client';
import { createIdempotencyKeys, type IdempotencyKeys } from './api/idempotencyKeys';
import { invalidateTopics } from './api/queryTopics';
import { createSocket, type AppSocket } from './api/socket';
import { createChatClient, type ChatClient } from './chat/chatClient';
import { createChatTransport } from './chat/chatTransport';
import { probeServer } from './connectivity';
import { createId } from './createId';
import type { Ports, PushChannel } from './ports';
import { createPersistOptions, createQueryClient, type PersistOptions } from './queryCache';
import { createUserFiles, type UserFiles } from './userFiles';

/** Everything that holds one user's data. Sign-in and sign-out replace it whole. */
export interface Connection {
  id: string;
  api: ApiClient;
  socket: AppSocket;
  chat: ChatClient;
  pushChannel: PushChannel | undefined;
  queryClient: QueryClient;
  persistOptions: PersistOptions;
  idempotencyKeys: IdempotencyKeys;
  userFiles: UserFiles;
}

export function createConnection(
  ports: Ports,
  token: string | null,
  onUnauthenticated: () => void,
): Connection {
  const api = createApiClient({
    apiUrl: ports.apiUrl,
    token,
    onError(error) {
      if (error.code === 'unauthenticated') onUnauthenticated();
      if (error.status === null) probeServer();
    },
  });
  const socket = createSocket(ports.apiUrl, token);
  const userFiles = createUserFiles(ports.files);
  const queryClient = createQueryClient();
  return {
    id: createId(),
    api,
    socket,
    chat: createChatClient(createChatTransport(api, socket, ports.files), userFiles, () =>
      invalidateTopics(queryClient, ['threads']),
    ),
    pushChannel: token ? ports.createPushChannel?.(api, socket) : undefined,
    queryClient,
    persistOptions: createPersistOptions(userFiles),
    idempotencyKeys: createIdempotencyKeys(userFiles),
    userFiles,
  };
}

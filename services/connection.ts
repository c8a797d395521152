import type { QueryClient } from '@tanstack/react-query';
import { createApiClient, type ApiClient } from './api/client';
import { createIdempotencyKeys, type IdempotencyKeys } from './api/idempotencyKeys';
import { createSocket, type AppSocket } from './api/socket';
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
  return {
    id: createId(),
    api,
    socket,
    pushChannel: token ? ports.createPushChannel?.(api, socket) : undefined,
    queryClient: createQueryClient(),
    persistOptions: createPersistOptions(userFiles),
    idempotencyKeys: createIdempotencyKeys(),
    userFiles,
  };
}

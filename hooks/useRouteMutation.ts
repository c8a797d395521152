import type { DataTopic, RouteName, RouteResponse } from '@jianglin/contract';
import { hashKey, useMutation, type MutateOptions } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';
import { useCallback } from 'react';
import { useConnection } from '@/providers/SessionProvider';
import { useToast } from '@/providers/ToastProvider';
import { isClientError } from '@/services/api/apiError';
import type { RouteRequest } from '@/services/api/client';
import { invalidateTopics } from '@/services/api/queryTopics';

type RouteMutateOptions<Name extends RouteName> = MutateOptions<
  RouteResponse<Name>,
  Error,
  RouteRequest<Name>
>;

export interface RouteMutation<Name extends RouteName> {
  /** Shows a failure in a toast, unless `options` has an `onError` key. */
  mutate: (request: RouteRequest<Name>, options?: RouteMutateOptions<Name>) => void;
  /** Rejects on failure and leaves it to the caller, such as a contract form. */
  mutateAsync: (request: RouteRequest<Name>) => Promise<RouteResponse<Name>>;
  isPending: boolean;
  /** The latest request. */
  variables: RouteRequest<Name> | undefined;
  data: RouteResponse<Name> | undefined;
}

/** Writes through a route, then refetches `topics`. */
export function useRouteMutation<Name extends RouteName>(
  name: Name,
  topics: readonly DataTopic[],
  onSuccess?: (response: RouteResponse<Name>, request: RouteRequest<Name>) => void,
): RouteMutation<Name> {
  const { api, idempotencyKeys, queryClient } = useConnection();
  const { showError } = useToast();

  async function sendWrite(request: RouteRequest<Name>): Promise<RouteResponse<Name>> {
    const write = { fingerprint: hashKey([name, request]), topics };
    try {
      const idempotencyKey = await idempotencyKeys.getKey(write);
      const response = await api.callRoute(name, request, { idempotencyKey });
      idempotencyKeys.releaseKeys(write);
      return response;
    } catch (error) {
      if (isClientError(error)) idempotencyKeys.releaseKeys({ ...write, topics: [] });
      throw error;
    }
  }

  const mutation: RouteMutation<Name> = useMutation({
    mutationFn: sendWrite,
    onSuccess(response, request) {
      onSuccess?.(response, request);
      void invalidateTopics(queryClient, topics);
    },
    onError(error) {
      // The screen is outdated after a conflict, and may be after a write whose answer was lost.
      if (!isClientError(error) || error.status === HttpStatusCode.Conflict) {
        void invalidateTopics(queryClient, topics);
      }
    },
  });

  const { mutate } = mutation;
  const mutateWithErrorToast = useCallback<typeof mutate>(
    (request, options) => mutate(request, { onError: showError, ...options }),
    [mutate, showError],
  );
  return { ...mutation, mutate: mutateWithErrorToast };
}

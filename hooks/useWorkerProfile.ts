import type { WorkerProfile } from '@jianglin/contract';
import { useMe } from './useMe';
import { useRouteMutation, type RouteMutation } from './useRouteMutation';
import { useSetRouteData } from './useRouteQuery';

function useSetCachedProfile(): (profile: WorkerProfile) => void {
  const user = useMe();
  const setRouteData = useSetRouteData();
  return (profile) => setRouteData('getMe', {}, { ...user, worker: profile });
}

export function useSaveWorkerProfile(): RouteMutation<'saveWorkerProfile'> {
  return useRouteMutation('saveWorkerProfile', ['account', 'jobs'], useSetCachedProfile());
}

export function useSetAvailability(): RouteMutation<'setAvailability'> {
  return useRouteMutation('setAvailability', ['account', 'jobs'], useSetCachedProfile());
}

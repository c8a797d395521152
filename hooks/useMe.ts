import type { Role, User } from '@jianglin/contract';
import { useSession, useSessionStore } from '@/providers/SessionProvider';
import { useRouteMutation, type RouteMutation } from './useRouteMutation';
import { useRouteQuery, useSetRouteData } from './useRouteQuery';

export function useMe(): User {
  const { user } = useSession();
  return useRouteQuery('getMe', {}).data ?? user;
}

/** Returns the role whose tabs are shown; undefined until a new account has chosen one. */
export function useActiveRole(): Role | undefined {
  const { preferredRole } = useSession();
  const { roles } = useMe();
  return roles.find((role) => role === (preferredRole ?? 'operator')) ?? roles[0];
}

export function useUpdateMe(): RouteMutation<'updateMe'> {
  const setRouteData = useSetRouteData();
  return useRouteMutation('updateMe', ['account'], (user) => setRouteData('getMe', {}, user));
}

/** Adds a role and makes it the active one. */
export function useAddRole(): RouteMutation<'addRole'> {
  const setRouteData = useSetRouteData();
  const { updateSession } = useSessionStore();
  return useRouteMutation('addRole', ['account'], (user, { body }) => {
    setRouteData('getMe', {}, user);
    updateSession({ user, preferredRole: body.role });
  });
}

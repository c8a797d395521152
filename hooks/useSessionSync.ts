import { useEffect, useEffectEvent } from 'react';
import { usePreferences } from '@/providers/PreferencesProvider';
import { useConnection, useSessionStore } from '@/providers/SessionProvider';
import { startLiveUpdates } from '@/services/liveUpdates';
import { useAppConfig } from './useAppConfig';
import { useIsOnline } from './useIsOnline';
import { useMe, useUpdateMe } from './useMe';

/** Keeps the socket, chat outbox, stored user and account language in step while signed in. */
export function useSessionSync(): void {
  const connection = useConnection();
  const { updateSession } = useSessionStore();
  const { language } = usePreferences();
  const isOnline = useIsOnline();
  const user = useMe();
  const updateMe = useUpdateMe();
  // Cached from the start, so that the hotline can be dialled offline.
  useAppConfig();

  useEffect(() => {
    if (isOnline) return startLiveUpdates(connection);
  }, [connection, isOnline]);

  useEffect(() => connection.chat.outbox.startDelivery(), [connection]);

  useEffect(() => updateSession({ user }), [updateSession, user]);

  // Not run when `user.language` changes: two devices would overwrite each other without end.
  const syncLanguage = useEffectEvent(() => {
    if (user.language !== language) updateMe.mutate({ body: { language } }, { onError: undefined });
  });
  useEffect(() => {
    if (isOnline) syncLanguage();
  }, [language, isOnline]);
}

import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, useEffect, useLayoutEffect, useState, useSyncExternalStore } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import type { Connection } from '@/services/connection';
import { monitorConnectivity } from '@/services/connectivity';
import { createSessionStore } from '@/services/sessionStore';
import type { Session, SessionState, SessionStore } from '@/services/sessionStore';
import { usePorts } from './PortsProvider';
import { usePreferences } from './PreferencesProvider';
import { useRequiredContext } from './useRequiredContext';

const SessionStoreContext = createContext<SessionStore | null>(null);
const SessionStateContext = createContext<SessionState | null>(null);

/** Remounts `children` at sign-in and sign-out, so that no component state outlives its user. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const ports = usePorts();
  const { hasConsented } = usePreferences();
  const [store] = useState(() => createSessionStore(ports));
  const state = useSyncExternalStore(store.subscribe, store.getState);

  useEffect(() => {
    void store.loadSession();
  }, [store]);

  // A layout effect, so that monitoring starts before any child sends a request.
  useLayoutEffect(() => {
    if (hasConsented) monitorConnectivity(ports.apiUrl);
  }, [hasConsented, ports.apiUrl]);

  if (!state) return null;
  const { id, queryClient, persistOptions } = state.connection;
  return (
    <SessionStoreContext value={store}>
      <SessionStateContext value={state}>
        <PersistQueryClientProvider key={id} client={queryClient} persistOptions={persistOptions}>
          {children}
        </PersistQueryClientProvider>
      </SessionStateContext>
    </SessionStoreContext>
  );
}

export function useSessionStore(): SessionStore {
  return useRequiredContext(SessionStoreContext, 'SessionProvider');
}

export function useSessionState(): SessionState {
  return useRequiredContext(SessionStateContext, 'SessionProvider');
}

export function useConnection(): Connection {
  return useSessionState().connection;
}

export function useSession(): Session {
  const { session } = useSessionState();
  if (!session) throw new Error('useSession requires a signed-in user');
  return session;
}

import { useConnection, useSessionStore } from '@/providers/SessionProvider';

/** Signs out on the device at once, also when offline. Telling the server is best effort. */
export function useSignOut(): () => Promise<void> {
  const { api, pushChannel } = useConnection();
  const { endSession } = useSessionStore();

  async function revokeSession(): Promise<void> {
    await Promise.allSettled([pushChannel?.unregister()]);
    await Promise.allSettled([api.callRoute('signOut', {})]);
  }

  return () => {
    void revokeSession();
    return endSession();
  };
}

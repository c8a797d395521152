import type { SignInInput } from '@jianglin/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { useConnection, useSessionStore } from '@/providers/SessionProvider';
import { getServerNow } from '@/services/serverClock';

interface SignInActions {
  /** Returns the ISO 8601 time from which another code may be requested. */
  requestCode: (phone: string) => Promise<string>;
  signIn: (input: SignInInput) => Promise<void>;
}

export function useSignIn(): SignInActions {
  const { api } = useConnection();
  const { startSession } = useSessionStore();
  return {
    async requestCode(phone) {
      const { retryAfterSeconds } = await api.callRoute('requestSignInCode', { body: { phone } });
      return addSeconds(getServerNow(), retryAfterSeconds).toISOString();
    },
    signIn: async (body) => startSession(await api.callRoute('signIn', { body })),
  };
}

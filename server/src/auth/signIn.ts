import type { RouteResponse, SignInInput } from '@jianglin/contract';

import { findOrCreateUser, getUser } from '../accounts/users';
import { type RequestContext, runInTransaction, type Serializable } from '../core/context';
import { ApiError } from '../core/errors';
import { createSession } from './sessions';
import { consumeSignInCode } from './signInCodes';

export async function signIn(
  requestContext: RequestContext,
  input: SignInInput,
): Promise<Serializable<RouteResponse<'signIn'>>> {
  const session = await runInTransaction(requestContext, async (context) => {
    const { isMatch } = await consumeSignInCode(context, input);
    if (!isMatch) return undefined;
    const userId = await findOrCreateUser(context, input.phone);
    return { token: await createSession(context, userId), user: await getUser(context, userId) };
  });
  if (!session) throw new ApiError('code_incorrect', 'code');
  return session;
}

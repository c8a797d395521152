import type { RouteHandlers } from '../http/routeHandlers';
import { revokeSession } from './sessions';
import { signIn } from './signIn';
import { sendSignInCode } from './signInCodes';

export const authRoutes = {
  requestSignInCode: (context, { body, request }) =>
    sendSignInCode(context, body.phone, request.ip),
  signIn: (context, { body }) => signIn(context, body),
  signOut: (context) => revokeSession(context),
} satisfies Partial<RouteHandlers>;

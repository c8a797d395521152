import type { RouteHandlers } from '../http/routeHandlers';
import { withdrawResponsesUnlessVerified } from '../jobs/responses';
import { saveWorkerProfile } from '../workers/profile';
import { exportAccount } from './dataExport';
import { deleteAccount } from './deletion';
import { getUser, grantRole, updateUser } from './users';

export const accountRoutes = {
  getMe: (context) => getUser(context, context.userId),
  updateMe: (context, { body }) => updateUser(context, body),
  deleteMe: (context) => deleteAccount(context),
  addRole: async (context, { body }) => {
    await grantRole(context, context.userId, body.role);
    return getUser(context, context.userId);
  },
  saveWorkerProfile: async (context, { body }) => {
    const profile = await saveWorkerProfile(context, body);
    await withdrawResponsesUnlessVerified(context, profile);
    return profile;
  },
  exportAccount: (context) => exportAccount(context),
} satisfies Partial<RouteHandlers>;

import type { z } from 'zod';

import type { Role } from '../schemas/accounts';

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Every `:parameter` is a UUID. */
  path: string;
  summary: string;
  /** `user` is any signed-in account; `relay` is the telephone system with its secret. */
  access: 'public' | 'relay' | 'user' | Role;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Absent on a route that answers 204 or sends a file. */
  response?: z.ZodType;
}

export type RouteTable = Record<string, RouteDefinition>;

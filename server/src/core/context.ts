import type { Language, Role } from '@jianglin/contract';

import type { Database } from '../db/database';
import type { Operands } from '../db/precompiledQuery';
import type { ServerPorts } from './ports';

export interface Context {
  /** Inside a write, this is the write's transaction. */
  db: Database;
  /** Read once from the clock, so that one operation sees one time. */
  now: Date;
  ports: ServerPorts;
}

export interface RequestContext extends Context {
  language: Language;
}

export interface UserContext extends RequestContext {
  userId: string;
  sessionId: string;
  roles: Role[];
}

/** The input of a precompiled query: what it may read of a UserContext, and further `Values`. */
export type QueryContext<Values = unknown> = Operands<
  Pick<UserContext, 'now' | 'language' | 'userId'> & Values
>;

/** An API value before serialisation, where a Date may stand for a timestamp string. */
export type Serializable<Value> = Value extends object
  ? {
      [Key in keyof Value]: Key extends `${string}At`
        ? Value[Key] | Date
        : Serializable<Value[Key]>;
    }
  : Value;

export function runInTransaction<BaseContext extends Context, Result>(
  context: BaseContext,
  operation: (context: BaseContext) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction().execute((db) => operation({ ...context, db }));
}

export function isOperator({ roles }: UserContext): boolean {
  return roles.includes('operator');
}

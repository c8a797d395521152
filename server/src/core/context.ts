import type { Language, Role } from '@jianglin/contract';

import type { Database } from '../db/database';
import type { Operand } from '../db/precompiledQuery';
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

/** What a query reads of a UserContext, in a form that `precompileQuery` accepts. */
export interface QueryContext {
  db: Database;
  now: Operand<Date>;
  language: Operand<Language>;
  userId: Operand<string>;
}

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

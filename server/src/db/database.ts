import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPoolClient,
  type Selectable,
  sql,
} from 'kysely';
import pg from 'pg';

import type { Tables } from './tables';

/** The pool, or one transaction on it. */
export type Database = Kysely<Tables>;
export type Row<TableName extends keyof Tables> = Selectable<Tables[TableName]>;

/** pg returns bigint as a string, so counts are cast to int. */
export const ROW_COUNT = sql<number>`count(*)::int`;

/** The error code of a prepared statement whose result columns a migration has changed. */
const STALE_STATEMENT_CODE = '0A000';

const statementNames = new Map<string, string>();

function getStatementName(text: string): string {
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

/**
 * Runs every query as a named prepared statement, because planning costs more than executing
 * most of them. SQL text must not grow with input: pass a list as one array parameter.
 */
function createPreparingClient(client: pg.PoolClient): PostgresPoolClient {
  let connectionError: unknown;
  let hasStaleStatement = false;
  async function runQuery(text: string, values: unknown[]): Promise<unknown> {
    // A rollback would otherwise queue behind the query that timed out.
    if (connectionError) throw connectionError;
    try {
      return await client.query({ name: getStatementName(text), text, values });
    } catch (error) {
      if (!(error instanceof pg.DatabaseError)) connectionError = error;
      else if (error.code === STALE_STATEMENT_CODE) hasStaleStatement = true;
      throw error;
    }
  }
  return {
    // Kysely's type also has a cursor overload, which this server does not use.
    query: runQuery as PostgresPoolClient['query'],
    release: (shouldDestroy) =>
      client.release(shouldDestroy || hasStaleStatement || connectionError !== undefined),
  };
}

export function createDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
): Database {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, (text: string) => text);
  // V8 parses PostgreSQL's ISO output several times faster than pg's default parser does.
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text: string) => new Date(text));

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types,
    options: '-c timezone=UTC -c jit=off',
    idleTimeoutMillis: 300_000,
    connectionTimeoutMillis: 10_000,
    query_timeout: 12_000,
    idle_in_transaction_session_timeout: 15_000,
  });
  // Without both listeners, a lost connection is an uncaught exception.
  pool.on('connect', (client) => client.on('error', onConnectionError));
  pool.on('error', onConnectionError);

  return new Kysely<Tables>({
    plugins: [new CamelCasePlugin()],
    dialect: new PostgresDialect({
      pool: {
        options: pool.options,
        connect: async () => createPreparingClient(await pool.connect()),
        end: () => pool.end(),
      },
    }),
  });
}

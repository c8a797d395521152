import { userInfo } from 'node:os';

import pg from 'pg';

/** DATABASE_URL, or else the local PostgreSQL as the operating system's user. */
export function getDevDatabaseUrl(): string {
  const username = encodeURIComponent(userInfo().username);
  return process.env.DATABASE_URL || `postgres://${username}@127.0.0.1:5432/jianglin_dev`;
}

/** Returns the URL of another database on the same PostgreSQL server. */
export function getSiblingDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

/** Runs `operation` on a connection to the maintenance database. */
export async function runAsAdministrator<Result>(
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: getSiblingDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}": ${error.message || error.code}\n` +
        'Start PostgreSQL 15 or later, or set DATABASE_URL to a role that may create databases:\n' +
        '  DATABASE_URL=postgres://user:password@127.0.0.1:5432/jianglin_dev',
    );
  });
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  client: pg.Client,
  databaseUrl: string,
): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const { rowCount } = await client.query('select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0)
    await client.query(
      `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    );
}

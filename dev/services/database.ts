import { Client, escapeIdentifier } from 'pg';

import { SetupError } from './processes';

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/postgres';

/** Returns the URL of the database `name` on the server at `DATABASE_URL`. */
export function getDatabaseUrl(name: string): string {
  const url = URL.parse(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (!url) {
    throw new SetupError('DATABASE_URL is invalid: set it to postgres://user:password@host:port.');
  }
  url.pathname = name;
  return url.href;
}

async function runAdminQuery(sql: string, values?: string[]): Promise<number> {
  const client = new Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
    return (await client.query(sql, values)).rows.length;
  } catch (error) {
    throw new SetupError(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${error}): start PostgreSQL 15 or later, or set DATABASE_URL to a role that may create databases.`,
    );
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(name: string): Promise<void> {
  if ((await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [name])) === 0) {
    await runAdminQuery(`CREATE DATABASE ${escapeIdentifier(name)}`);
  }
}

export async function dropDatabase(name: string): Promise<void> {
  await runAdminQuery(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`);
}

/** The marker is a comment on the database, so that it disappears with the data. */
export async function markDatabaseSeeded(name: string): Promise<void> {
  await runAdminQuery(`COMMENT ON DATABASE ${escapeIdentifier(name)} IS 'seeded'`);
}

export async function isDatabaseSeeded(name: string): Promise<boolean> {
  const sql =
    "SELECT FROM pg_database WHERE datname = $1 AND shobj_description(oid, 'pg_database') = 'seeded'";
  return (await runAdminQuery(sql, [name])) > 0;
}

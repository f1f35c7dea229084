import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost/nearhaven_dev';

// libpq and SQLx default to the operating system's user; pg reads only $USER, which may be unset.
pg.defaults.user ??= userInfo().username;

/** Returns the URL of the database `name` on the same PostgreSQL server as `DATABASE_URL`. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return url.href;
}

export function createTemporaryDatabaseUrl(): string {
  return getDatabaseUrl(`nearhaven_temporary_${randomBytes(6).toString('hex')}`);
}

/** Runs one statement on a connection of its own and returns the rows. */
export async function queryDatabase<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  sql: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

function getQuotedName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export async function copyDatabase(templateUrl: string, databaseUrl: string): Promise<void> {
  const sql = `CREATE DATABASE ${getQuotedName(databaseUrl)} TEMPLATE ${getQuotedName(templateUrl)}`;
  await queryDatabase(getDatabaseUrl('postgres'), sql);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const sql = `DROP DATABASE IF EXISTS ${getQuotedName(databaseUrl)} WITH (FORCE)`;
  await queryDatabase(getDatabaseUrl('postgres'), sql);
}

import { existsSync } from 'node:fs';

import { execa } from 'execa';

import { getRealDataPath, type Region } from '../region';
import { DATABASE_URL, getDatabaseUrl, queryDatabase } from '../stack/database';

async function checkRust(): Promise<string[]> {
  if (process.env.SERVER_BINARY) {
    return existsSync(process.env.SERVER_BINARY)
      ? []
      : [`SERVER_BINARY=${process.env.SERVER_BINARY} does not exist.`];
  }
  const { failed } = await execa({ reject: false })`cargo --version`;
  return failed ? ['Rust is missing: `cargo` is not on PATH.'] : [];
}

async function checkPostgres(): Promise<string[]> {
  const { host } = new URL(DATABASE_URL);
  try {
    const sql = "SELECT 1 FROM pg_available_extensions WHERE name = 'postgis'";
    const rows = await queryDatabase(getDatabaseUrl('postgres'), sql);
    return rows.length === 0 ? [`PostGIS is missing from the PostgreSQL server at ${host}.`] : [];
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    return [
      `Cannot connect to PostgreSQL at ${host} (${message || code}). Start it or set DATABASE_URL.`,
    ];
  }
}

function checkRealData(): string[] {
  return (['shelters', 'roads', 'land'] as const)
    .map(getRealDataPath)
    .filter(filePath => !existsSync(filePath))
    .map(filePath => `REAL_DATA_DIRECTORY is set, but ${filePath} does not exist.`);
}

/** Returns one line for each prerequisite that is missing. */
export async function findMissingPrerequisites(region: Region): Promise<string[]> {
  return [
    ...(await checkRust()),
    ...(await checkPostgres()),
    ...(region === 'real' ? checkRealData() : []),
  ];
}

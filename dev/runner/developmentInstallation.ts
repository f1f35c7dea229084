import path from 'node:path';

import { LOCAL_DATA_DIRECTORY } from '../paths';
import type { Region } from '../region';
import { DATABASE_URL, queryDatabase } from '../stack/database';
import { migrateInstallation, type Installation } from '../stack/installation';
import { confirmSampleShelters, seedInstallation } from '../stack/seed';
import { resolveServerBinary } from '../stack/serverBinary';

/** Applied seeds are recorded in the database, so that a dropped database is seeded again. */
export async function seedOnce(
  databaseUrl: string,
  name: string,
  applySeed: () => Promise<void>,
): Promise<void> {
  await queryDatabase(
    databaseUrl,
    'CREATE TABLE IF NOT EXISTS development_seeds (name text PRIMARY KEY)',
  );
  const seeds = await queryDatabase(
    databaseUrl,
    'SELECT 1 FROM development_seeds WHERE name = $1',
    [name],
  );
  if (seeds.length > 0) return;

  console.log(`Loading the ${name}…`);
  await applySeed();
  await queryDatabase(databaseUrl, 'INSERT INTO development_seeds VALUES ($1)', [name]);
}

/** Builds the server, then migrates and seeds the database at `DATABASE_URL`. */
export async function prepareDevelopmentInstallation(region: Region): Promise<Installation> {
  const installation = {
    serverBinary: await resolveServerBinary(),
    databaseUrl: DATABASE_URL,
    dataDirectory: path.join(LOCAL_DATA_DIRECTORY, 'server'),
  };
  await migrateInstallation(installation);
  await seedOnce(DATABASE_URL, `${region} shelters and roads`, () =>
    seedInstallation(installation, region),
  );
  await confirmSampleShelters(installation.databaseUrl);
  return installation;
}

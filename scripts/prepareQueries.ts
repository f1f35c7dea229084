// Rewrites server/.sqlx, the query metadata that lets the server compile without a database.
// With --check, it changes nothing and fails when the metadata is outdated. Requires sqlx-cli.
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { $ } from 'execa';
import { createTemporaryDatabaseUrl, dropDatabase, queryDatabase } from '../dev/stack/database';

const databaseUrl = createTemporaryDatabaseUrl();
const run = $({ cwd: 'server', env: { DATABASE_URL: databaseUrl }, stdio: 'inherit' });

/** `nearhaven-server migrate` does this too, but the server does not compile while a query is new. */
async function createJobQueueSchema(): Promise<void> {
  const { stdout } = await $({ cwd: 'server' })`cargo metadata --locked --format-version 1`;
  const packages: { name: string; manifest_path: string }[] = JSON.parse(stdout).packages;
  const manifestPath = packages.find(({ name }) => name === 'apalis-postgres')?.manifest_path;
  if (!manifestPath) throw new Error('apalis-postgres is not a dependency of the server');

  const directory = path.join(path.dirname(manifestPath), 'migrations');
  for (const fileName of (await readdir(directory)).sort()) {
    await queryDatabase(databaseUrl, await readFile(path.join(directory, fileName), 'utf8'));
  }
}

try {
  await run`cargo sqlx database create`;
  await createJobQueueSchema();
  await run`cargo sqlx migrate run`;
  // Compiles the dependencies offline first. Otherwise `prepare` would collect apalis-postgres's
  // queries too. A new query of ours fails this step, which is expected.
  await run({ reject: false, stdio: 'ignore' })`cargo check --locked --all-targets`;
  await run`cargo sqlx prepare ${process.argv.slice(2)} -- --locked --all-targets`;
} finally {
  await dropDatabase(databaseUrl);
}

// Rewrites server/.sqlx, the query metadata that lets the server compile without a database.
// With --check, it changes nothing and fails when the metadata is outdated. Requires sqlx-cli.
import { $ } from 'execa';
import { createTemporaryDatabaseUrl, dropDatabase } from '../dev/stack/database';
import { resolveServerBinary } from '../dev/stack/serverBinary';

const databaseUrl = createTemporaryDatabaseUrl();
const run = $({ cwd: 'server', env: { DATABASE_URL: databaseUrl }, stdio: 'inherit' });

try {
  await run`${await resolveServerBinary()} migrate`;
  // Compiles the dependencies offline first. Otherwise `prepare` would collect apalis-postgres's
  // queries too. A new query of ours fails this step, which is expected.
  await run({ reject: false, stdio: 'ignore' })`cargo check --locked --all-targets`;
  await run`cargo sqlx prepare ${process.argv.slice(2)} -- --locked --all-targets`;
} finally {
  await dropDatabase(databaseUrl);
}

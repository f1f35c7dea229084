import { mkdir } from 'node:fs/promises';

import { execa } from 'execa';

/** A server binary with its persistent state. */
export interface Installation {
  serverBinary: string;
  databaseUrl: string;
  dataDirectory: string;
}

export function getBaseEnvironment(installation: Installation): Record<string, string> {
  return {
    DATABASE_URL: installation.databaseUrl,
    DATA_DIRECTORY: installation.dataDirectory,
    SESSION_SECRET: 'a-session-secret-for-development-only',
    NWS_CONTACT: 'development@nearhaven.test',
  };
}

/** Runs a `nearhaven-server` subcommand and returns its standard output. */
export async function runServerCommand(
  installation: Installation,
  commandArguments: string[],
): Promise<string> {
  const { stdout } = await execa(installation.serverBinary, commandArguments, {
    env: getBaseEnvironment(installation),
  });
  return stdout;
}

/** Creates the database and the data directory if they are missing, and applies the migrations. */
export async function migrateInstallation(installation: Installation): Promise<void> {
  await mkdir(installation.dataDirectory, { recursive: true });
  await runServerCommand(installation, ['migrate']);
}

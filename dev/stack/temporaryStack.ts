import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Region } from '../region';
import { copyDatabase, createTemporaryDatabaseUrl, dropDatabase } from './database';
import { startStack, type Stack, type StackOptions } from './index';
import { migrateInstallation, type Installation } from './installation';
import { seedInstallation } from './seed';
import { resolveServerBinary } from './serverBinary';

/** `empty` has the gazetteer and the tips, but no shelters and no roads. */
export type Dataset = Region | 'empty';

export async function deleteInstallation(installation: Installation): Promise<void> {
  await dropDatabase(installation.databaseUrl);
  await rm(installation.dataDirectory, { recursive: true, force: true });
}

/** Creates an installation with a database and a data directory of its own. */
async function createInstallation(
  serverBinary: string,
  initialize: (installation: Installation) => Promise<void>,
): Promise<Installation> {
  const installation = {
    serverBinary,
    databaseUrl: createTemporaryDatabaseUrl(),
    dataDirectory: await mkdtemp(path.join(tmpdir(), 'nearhaven-')),
  };
  try {
    await initialize(installation);
    return installation;
  } catch (error) {
    await deleteInstallation(installation);
    throw error;
  }
}

export function createTemporaryInstallation(
  serverBinary: string,
  dataset: Dataset,
): Promise<Installation> {
  return createInstallation(serverBinary, async installation => {
    await migrateInstallation(installation);
    if (dataset !== 'empty') await seedInstallation(installation, dataset);
  });
}

/** No server may be running on `template`: PostgreSQL copies only a database with no connections. */
export function copyInstallation(template: Installation): Promise<Installation> {
  return createInstallation(template.serverBinary, async installation => {
    await copyDatabase(template.databaseUrl, installation.databaseUrl);
    await cp(template.dataDirectory, installation.dataDirectory, { recursive: true });
  });
}

interface TemporaryStackOptions extends StackOptions {
  /** An installation to copy, which is faster than loading `dataset`. */
  template?: Installation;
  dataset?: Dataset;
  serverBinary?: string;
}

/** Starts a stack whose `stop` also deletes its database and data directory. */
export async function startTemporaryStack(options: TemporaryStackOptions = {}): Promise<Stack> {
  const { template, dataset = 'empty', serverBinary } = options;
  const installation = template
    ? await copyInstallation(template)
    : await createTemporaryInstallation(serverBinary ?? (await resolveServerBinary()), dataset);
  const stack = await startStack(installation, options).catch(async (error: unknown) => {
    await deleteInstallation(installation);
    throw error;
  });
  return {
    ...stack,
    async stop() {
      await stack.stop();
      await deleteInstallation(installation);
    },
  };
}

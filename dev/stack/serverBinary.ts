import path from 'node:path';

import { execa } from 'execa';

import { REPOSITORY_DIRECTORY } from '../paths';

const MANIFEST_ARGUMENTS = ['--locked', '--manifest-path', 'server/Cargo.toml'];

/** Returns `SERVER_BINARY` if it is set. Otherwise builds the server and returns its path. */
export async function resolveServerBinary(profile: 'debug' | 'release' = 'debug'): Promise<string> {
  if (process.env.SERVER_BINARY) return path.resolve(process.env.SERVER_BINARY);

  const runCargo = execa({ cwd: REPOSITORY_DIRECTORY, stderr: 'inherit' });
  await runCargo`cargo build ${MANIFEST_ARGUMENTS} ${profile === 'release' ? ['--release'] : []}`;
  const { stdout } =
    await runCargo`cargo metadata ${MANIFEST_ARGUMENTS} --no-deps --format-version 1`;
  const metadata = JSON.parse(stdout) as { target_directory: string };
  return path.join(metadata.target_directory, profile, 'nearhaven-server');
}

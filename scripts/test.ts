// `npm test` runs every step in order and stops at the first failure.
// `npm test -- lint server` runs only the named steps.
import { execa } from 'execa';

const MANIFEST = '--manifest-path server/Cargo.toml';
// Without --all-targets, Cargo would compile the dependencies again with other features than `cargo test`.
const BUILD_SERVER = `cargo build --locked --all-targets ${MANIFEST}`;
const SERVER_BINARY = `${process.env.CARGO_TARGET_DIR ?? 'server/target'}/debug/nearhaven-server`;

async function isOnPath(program: string): Promise<boolean> {
  return !(await execa('which', [program], { reject: false })).failed;
}

/** Server tests that need more than the README's prerequisites are `#[ignore]`d; these run when they can. */
async function buildServerTestCommand(): Promise<string> {
  const skippedModules = [
    ...(process.env.REAL_DATA_DIRECTORY ? [] : ['real_data::']),
    ...((await isOnPath('weed')) ? [] : ['s3::']),
  ];
  const skipOptions = skippedModules.map(module => ` --skip ${module}`).join('');
  return `cargo test --locked ${MANIFEST} -- --include-ignored${skipOptions}`;
}

const COMMANDS_BY_STEP: Record<string, string[]> = {
  format: ['prettier --check .', `cargo fmt --check ${MANIFEST}`],
  lint: [
    'eslint --max-warnings 0 .',
    `cargo clippy --locked --all-targets ${MANIFEST} -- -D warnings`,
  ],
  types: ['tsc', 'tsc --project dev'],
  app: ['jest'],
  server: [await buildServerTestCommand()],
  api: [BUILD_SERVER, 'tsx scripts/generateApi.ts --check'],
  browser: [BUILD_SERVER, 'playwright test --config e2e'],
  bundles: ['tsx scripts/checkPhoneBundles.ts'],
};

const requestedSteps = process.argv.slice(2);
for (const step of requestedSteps.length > 0 ? requestedSteps : Object.keys(COMMANDS_BY_STEP)) {
  const commands = COMMANDS_BY_STEP[step];
  if (!commands) {
    console.error(
      `Unknown step "${step}". Available: ${Object.keys(COMMANDS_BY_STEP).join(', ')}.`,
    );
    process.exit(2);
  }
  for (const command of commands) {
    console.log(`\n[${step}] ${command}`);
    const { failed, durationMs } = await execa(command, {
      env: { SERVER_BINARY },
      shell: true,
      stdio: 'inherit',
      reject: false,
    });
    console.log(`[${step}] ${failed ? 'FAILED' : 'passed'} in ${Math.round(durationMs / 1000)} s`);
    if (failed) {
      process.exit(1);
    }
  }
}

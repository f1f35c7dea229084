// Writes server/openapi.json from the server's handlers, then the app's API client from that file.
// With --check, it changes nothing and fails when either file is outdated.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { $ } from 'execa';

const OPENAPI_PATH = 'server/openapi.json';
const CLIENT_PATH = 'src/api/generated/api.ts';
const CLIENT_HEADER = `// Generated from ${OPENAPI_PATH} by \`npm run generate:api\`. Do not edit.\n`;

async function exportOpenApi(): Promise<string> {
  const binary = process.env.SERVER_BINARY;
  const run = $({ stderr: 'inherit', stripFinalNewline: false });
  const { stdout } = binary
    ? await run`${binary} export-openapi`
    : await run`cargo run --quiet --locked --manifest-path server/Cargo.toml -- export-openapi`;
  return stdout;
}

async function generateClient(): Promise<string> {
  const source = await generateEndpoints({
    schemaFile: OPENAPI_PATH,
    apiFile: '../baseApi',
    apiImport: 'baseApi',
    exportName: 'generatedApi',
    encodePathParams: true,
    hooks: { queries: true, lazyQueries: true, mutations: true },
    tag: true,
  });
  return `${CLIENT_HEADER}${source}`;
}

async function writeOutput(path: string, content: string): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
}

async function checkOutput(path: string, content: string): Promise<void> {
  if ((await readFile(path, 'utf8')) !== content) {
    console.error(`${path} is outdated. Run \`npm run generate:api\`.`);
    process.exitCode = 1;
  }
}

const handleOutput = process.argv.includes('--check') ? checkOutput : writeOutput;
await handleOutput(OPENAPI_PATH, await exportOpenApi());
await handleOutput(CLIENT_PATH, await generateClient());

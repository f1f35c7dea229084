/** `npm run dev`: starts the server, its stand-ins, Metro and the browser preview. */
import { once } from 'node:events';

import { execa } from 'execa';
import getPort, { portNumbers } from 'get-port';

import { REPOSITORY_DIRECTORY } from '../paths';
import { startDevelopmentPreview } from '../preview/server';
import type { Region } from '../region';
import { startSampleTraffic } from '../sampleTown/traffic';
import { startStack } from '../stack';
import { addSampleContributions } from '../stack/sampleContributions';
import { prepareDevelopmentInstallation, seedOnce } from './developmentInstallation';
import { findMissingPrerequisites } from './prerequisites';

/** Stable ports keep the browser's storage and the test accounts, which are keyed by origin. */
function getPreferredPort(port: number): Promise<number> {
  return getPort({ port: portNumbers(port, port + 100) });
}

function startMetro(port: number): { stop(): Promise<void> } {
  const subprocess = execa('react-native', ['start', '--no-interactive', '--port', String(port)], {
    cwd: REPOSITORY_DIRECTORY,
    preferLocal: true,
    stdin: 'ignore',
    stdout: 'ignore',
    stderr: 'inherit',
    buffer: false,
    reject: false,
  });
  return {
    async stop() {
      subprocess.kill();
      await subprocess;
    },
  };
}

async function runUntilInterrupted(region: Region): Promise<void> {
  const installation = await prepareDevelopmentInstallation(region);
  const ports = {
    api: await getPreferredPort(8080),
    metro: await getPreferredPort(8081),
    nws: await getPreferredPort(9180),
    oidc: await getPreferredPort(9080),
    preview: await getPreferredPort(5173),
  };
  const previewUrl = `http://localhost:${ports.preview}`;

  const traffic = region === 'sample' ? await startSampleTraffic(installation.dataDirectory) : null;
  const started: { stop(): Promise<void> }[] = traffic ? [traffic] : [];
  try {
    // First, because building its base map blocks the event loop that the stand-ins run on.
    started.push(
      await startDevelopmentPreview({
        region,
        port: ports.preview,
        apiUrl: `http://localhost:${ports.api}`,
      }),
    );
    const stack = await startStack(installation, {
      previewUrl,
      ports,
      alertRegion: region,
      environment: { RUST_LOG: process.env.RUST_LOG ?? 'warn', ...traffic?.environment },
      onServerOutput: text => process.stdout.write(text),
      onMail: mail => console.log(`Mail to ${mail.recipients.join(', ')}:\n${mail.source}`),
    });
    started.push(stack, startMetro(ports.metro));
    await stack.signInModerator();
    if (region === 'sample') {
      await seedOnce(stack.databaseUrl, 'sample contributions', () =>
        addSampleContributions(stack),
      );
    }

    console.log(`
Nearhaven is running with ${region} data. Press Ctrl-C to stop.

  Preview in a phone frame  ${previewUrl}/phone.html
  Preview, full window      ${previewUrl}
  API                       ${stack.apiUrl}
  Metro                     http://localhost:${ports.metro}
  Test accounts (OIDC)      ${stack.oidc.url}
  Weather service stand-in  ${stack.nws.url}

Issue an alert: curl ${stack.nws.url}/control/issue -d '{"event":"Tornado Warning"}'
`);
    await Promise.race([
      once(process, 'SIGINT'),
      once(process, 'SIGTERM'),
      stack.server.exited.then(() => Promise.reject(new Error('The server has exited.'))),
    ]);
  } finally {
    await Promise.all(started.map(service => service.stop()));
  }
}

const region: Region = process.env.REAL_DATA_DIRECTORY ? 'real' : 'sample';
const missingPrerequisites = await findMissingPrerequisites(region);
if (missingPrerequisites.length > 0) {
  console.error(missingPrerequisites.join('\n'));
  process.exit(1);
}
await runUntilInterrupted(region).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

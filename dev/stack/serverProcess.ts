import { setTimeout as sleep } from 'node:timers/promises';

import { execa } from 'execa';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 50;

export interface ServerProcess {
  pid: number;
  /** Resolves when the process has exited, for any reason. */
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

interface ServerProcessOptions {
  serverBinary: string;
  apiUrl: string;
  environment: Record<string, string>;
  onOutput?: (text: string) => void;
}

function isHealthy(apiUrl: string): Promise<boolean> {
  return fetch(`${apiUrl}/health`).then(
    response => response.ok,
    () => false,
  );
}

/** Runs `nearhaven-server serve` and resolves once `GET /health` succeeds. */
export async function startServerProcess(options: ServerProcessOptions): Promise<ServerProcess> {
  const { serverBinary, apiUrl, environment, onOutput } = options;
  const subprocess = execa(serverBinary, ['serve'], {
    env: environment,
    all: true,
    buffer: false,
    reject: false,
    // Actix Web waits for open connections after SIGTERM, but not after SIGINT.
    killSignal: 'SIGINT',
    forceKillAfterDelay: 2000,
  });
  let startupOutput = '';
  const appendStartupOutput = (text: string): void => {
    startupOutput += text;
  };
  subprocess.all.setEncoding('utf8').on('data', appendStartupOutput);
  if (onOutput) subprocess.all.on('data', onOutput);

  async function stop(): Promise<void> {
    subprocess.kill();
    await subprocess;
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(apiUrl))) {
    if (subprocess.exitCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error(`${serverBinary} did not become healthy at ${apiUrl}:\n${startupOutput}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  subprocess.all.off('data', appendStartupOutput);
  return { pid: subprocess.pid!, exited: subprocess, stop };
}

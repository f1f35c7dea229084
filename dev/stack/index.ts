import getPort from 'get-port';
import type { QueryResultRow } from 'pg';

import type { Region } from '../region';
import { startNwsServer, type NwsStandIn } from '../servers/nws';
import { startOidcIssuer, type OidcStandIn } from '../servers/oidc';
import { promoteTestModerator, signInTestUser, type TestSession } from '../servers/oidc/signIn';
import { startSmtpServer, type ReceivedMail, type SmtpStandIn } from '../servers/smtp';
import { queryDatabase } from './database';
import { getBaseEnvironment, runServerCommand, type Installation } from './installation';
import { startServerProcess, type ServerProcess } from './serverProcess';

export interface StackOptions {
  /** The origin of the browser preview, for CORS and passkeys. */
  previewUrl?: string;
  /** Each port defaults to a free one. */
  ports?: { api?: number; nws?: number; oidc?: number };
  /** Starts the NWS stand-in with this region's alerts. Without it, there are none. */
  alertRegion?: Region;
  /** Overrides the server's variables. */
  environment?: Record<string, string>;
  onServerOutput?: (text: string) => void;
  onMail?: (mail: ReceivedMail) => void;
}

/** The real server, running against loopback stand-ins for its external services. */
export interface Stack extends Installation {
  apiUrl: string;
  environment: Record<string, string>;
  server: ServerProcess;
  nws: NwsStandIn;
  oidc: OidcStandIn;
  smtp: SmtpStandIn;
  query<Row extends QueryResultRow>(sql: string, parameters?: unknown[]): Promise<Row[]>;
  runServerCommand(commandArguments: string[]): Promise<string>;
  /** Each display name is a distinct account. */
  signInUser(displayName: string): Promise<TestSession>;
  signInModerator(displayName?: string): Promise<TestSession>;
  stop(): Promise<void>;
}

/** Starts the stand-ins and the server on a migrated `installation`. */
export async function startStack(
  installation: Installation,
  options: StackOptions = {},
): Promise<Stack> {
  const { serverBinary, databaseUrl } = installation;
  const { previewUrl, ports } = options;
  const [nws, oidc, smtp] = await Promise.all([
    startNwsServer({ port: ports?.nws, region: options.alertRegion }),
    startOidcIssuer({ port: ports?.oidc }),
    startSmtpServer({ onMail: options.onMail }),
  ]);
  const stopStandIns = (): Promise<unknown> => Promise.all([nws.stop(), oidc.stop(), smtp.stop()]);

  const apiPort = ports?.api ?? (await getPort());
  // Passkeys require a host name; they reject an IP address.
  const apiUrl = `http://localhost:${apiPort}`;
  const environment = {
    ...getBaseEnvironment(installation),
    BIND_ADDRESS: `127.0.0.1:${apiPort}`,
    PUBLIC_URL: apiUrl,
    ...(previewUrl && { CORS_ALLOWED_ORIGINS: previewUrl, PASSKEY_ORIGINS: previewUrl }),
    ...nws.environment,
    ...oidc.environment,
    ...smtp.environment,
    ...options.environment,
  };
  const server = await startServerProcess({
    serverBinary,
    apiUrl,
    environment,
    onOutput: options.onServerOutput,
  }).catch(async (error: unknown) => {
    await stopStandIns();
    throw error;
  });

  return {
    ...installation,
    apiUrl,
    environment,
    server,
    nws,
    oidc,
    smtp,
    query: (sql, parameters) => queryDatabase(databaseUrl, sql, parameters),
    runServerCommand: commandArguments => runServerCommand(installation, commandArguments),
    signInUser: displayName => signInTestUser({ apiUrl, issuer: oidc, displayName }),
    signInModerator: displayName =>
      promoteTestModerator({ apiUrl, issuer: oidc, displayName, serverBinary, environment }),
    async stop() {
      await server.stop();
      await stopStandIns();
    },
  };
}

/** A loopback stand-in for api.weather.gov. */
import { EventEmitter, once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import type { Region } from '../../region';
import { handleApiRequest, sendFailure, sendJson, type FailureMode } from './api';
import { runCommand, type NwsControls } from './controls';
import { createInitialFeed } from './initialFeed';

export type { AlertOptions } from './messages';

const CONTROL_PATH_PREFIX = '/control/';

export interface NwsOptions {
  /** Defaults to a free port. */
  port?: number;
  /** `sample` has three alerts over the sample town; `real` replays a recording. Default: no alerts. */
  region?: Region;
}

export interface NwsStandIn extends NwsControls {
  url: string;
  /** The variables that make the server poll this stand-in. */
  environment: Record<string, string>;
  /** Resolves when the next national poll has been answered. */
  waitForPoll(): Promise<void>;
  /** Resolves when the server has processed the current feed, which is when it polls a second time. */
  waitForIngestion(): Promise<void>;
  stop(): Promise<void>;
}

export async function startNwsServer({ port = 0, region }: NwsOptions = {}): Promise<NwsStandIn> {
  const feed = await createInitialFeed(region);
  const polls = new EventEmitter();
  let failureMode: FailureMode | null = null;

  const controls: NwsControls = {
    issueAlert: (options = {}) => feed.issueAlert(options),
    escalateAlert: id => feed.escalateAlert(id),
    cancelAlert: id => feed.cancelAlert(id),
    setFailure(mode) {
      failureMode = mode;
    },
  };

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const url = new URL(request.url ?? '/', 'http://127.0.0.1');
    if (request.method === 'POST' && url.pathname.startsWith(CONTROL_PATH_PREFIX)) {
      const command = url.pathname.slice(CONTROL_PATH_PREFIX.length);
      const body: unknown = JSON.parse((await text(request)) || '{}');
      return sendJson(response, 200, runCommand(controls, command, body));
    }
    if (failureMode) sendFailure(response, failureMode);
    else handleApiRequest(feed, url, response);
    if (url.pathname === '/alerts/active' && !url.searchParams.has('point')) polls.emit('poll');
  }

  async function waitForPoll(): Promise<void> {
    await once(polls, 'poll');
  }

  // The default idle timeout of 5 seconds would close connections just as a poll reuses them.
  const server = createServer({ keepAliveTimeout: 0 }, (request, response) => {
    handleRequest(request, response).catch((error: unknown) =>
      sendJson(response, 400, { detail: String(error) }),
    );
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    ...controls,
    url,
    environment: { NWS_BASE_URL: url, ALERT_POLL_SECONDS: region === 'real' ? '5' : '1' },
    waitForPoll,
    waitForIngestion: () => waitForPoll().then(waitForPoll),
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

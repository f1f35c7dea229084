/** The routes of api.weather.gov that the server uses, and the ways in which they fail. */
import type { ServerResponse } from 'node:http';

import type { AlertFeed } from './feed';
import type { AlertMessage } from './messages';

export const FAILURE_MODES = ['unavailable', 'problem', 'html', 'truncated', 'hang'] as const;
export type FailureMode = (typeof FAILURE_MODES)[number];

export function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

function sendCollection(response: ServerResponse, features: AlertMessage[]): void {
  const updated = new Date().toISOString();
  sendJson(response, 200, { type: 'FeatureCollection', features, updated });
}

export function sendFailure(response: ServerResponse, mode: FailureMode): void {
  const problem = { type: 'https://api.weather.gov/problems/UnexpectedProblem', status: 503 };
  switch (mode) {
    case 'unavailable':
      return sendJson(response, 503, problem);
    case 'problem':
      return sendJson(response, 200, problem);
    case 'html':
      response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Maintenance</h1>');
      return;
    case 'truncated':
      response.end('{"type": "FeatureCollection", "features": [');
      return;
    case 'hang':
      return;
  }
}

export function handleApiRequest(feed: AlertFeed, url: URL, response: ServerResponse): void {
  const point = url.searchParams.get('point');
  const zoneShape = feed.zones.get(url.pathname.replace('/zones/', ''));

  if (url.pathname === '/alerts/active' && point) {
    const [lat = NaN, lon = NaN] = point.split(',').map(Number);
    sendCollection(response, feed.listMessagesAt({ lat, lon }));
  } else if (url.pathname === '/alerts/active') {
    sendCollection(response, feed.activeMessages);
  } else if (url.pathname === '/alerts') {
    sendCollection(response, feed.cancellations);
  } else if (zoneShape) {
    sendJson(response, 200, { type: 'Feature', geometry: zoneShape, properties: {} });
  } else {
    sendJson(response, 404, { type: 'https://api.weather.gov/problems/NotFound', status: 404 });
  }
}

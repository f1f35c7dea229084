import type { AlertsServices } from '../groups/alerts';
import type { CoreServices } from '../groups/core';
import { createSocketRealtimeClient } from '../realtime/socketRealtimeClient';
import { createPushApi } from './pushApi';
import { createSocketPushGateway } from './socketPushGateway';

export type AlertsDependencies = Pick<CoreServices, 'apiBaseUrl' | 'storage' | 'networkStatus'>;

/** Connects the socket and the push gateway to a platform's notification services. */
export function createAlertsServices(
  { apiBaseUrl, storage, networkStatus }: AlertsDependencies,
  platform: Pick<AlertsServices, 'notifications' | 'backgroundDelivery'>,
): AlertsServices {
  const realtime = createSocketRealtimeClient(apiBaseUrl, networkStatus);
  const api = createPushApi(apiBaseUrl);
  const pushGateway = createSocketPushGateway({ api, storage, realtime, ...platform });
  return { realtime, pushGateway, ...platform };
}

import type { AlertsServices } from '../../src/services/groups/alerts';
import {
  createAlertsServices,
  type AlertsDependencies,
} from '../../src/services/push/alertsServices';
import { createBrowserNotifications } from './notifications';

/** The socket and the push gateway are the real ones; only the system's part is replaced. */
export function createBrowserAlertsServices(core: AlertsDependencies): AlertsServices {
  return createAlertsServices(core, {
    notifications: createBrowserNotifications(),
    backgroundDelivery: { mode: 'periodic', start: async () => {}, stop: async () => {} },
  });
}

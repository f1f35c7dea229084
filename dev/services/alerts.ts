import type { AlertsServices } from '../../src/services/groups/alerts';

export function createBrowserAlertsServices(): AlertsServices {
  return {};
}

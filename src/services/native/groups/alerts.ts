import type { AlertsServices } from '../../groups/alerts';

export function createNativeAlertsServices(): AlertsServices {
  return {};
}

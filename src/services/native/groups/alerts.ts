import type { AlertsServices } from '../../groups/alerts';
import { createAlertsServices, type AlertsDependencies } from '../../push/alertsServices';
import { createNativeBackgroundDelivery } from '../backgroundDelivery';
import { createNativeNotifications } from '../notifications';

export function createNativeAlertsServices(core: AlertsDependencies): AlertsServices {
  return createAlertsServices(core, {
    notifications: createNativeNotifications(),
    backgroundDelivery: createNativeBackgroundDelivery(),
  });
}

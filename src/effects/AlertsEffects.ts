import { useAlertAnnouncements } from './alerts/useAlertAnnouncements';
import { useAlertRefresh } from './alerts/useAlertRefresh';
import { useNotificationPresses } from './alerts/useNotificationPresses';
import { usePushRegistration } from './alerts/usePushRegistration';
import { useRealtimeEvents } from './alerts/useRealtimeEvents';

/** Keeps the cached alerts and the push registration current. */
export function AlertsEffects(): null {
  useAlertRefresh();
  useRealtimeEvents();
  usePushRegistration();
  useNotificationPresses();
  useAlertAnnouncements();
  return null;
}

import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { Alert } from '../../api/generated/api';
import { useActiveAlerts } from '../../hooks/useAlertChecks';
import { useAlertText } from '../../hooks/useAlertText';

/** Equal for the updates of one event, unless an update makes it an emergency. */
function getAnnouncementKey(alert: Alert): string {
  return `${alert.eventId}/${alert.isEmergency}`;
}

/** Tells a screen reader of the most urgent among the alerts that have just appeared. */
export function useAlertAnnouncements(): void {
  const { t } = useTranslation('alerts');
  const text = useAlertText();
  const alerts = useActiveAlerts();
  const announcedKeys = useRef(new Set<string>());

  useEffect(() => {
    const newAlert = alerts.find(alert => !announcedKeys.current.has(getAnnouncementKey(alert)));
    alerts.forEach(alert => announcedKeys.current.add(getAnnouncementKey(alert)));
    if (newAlert) {
      const event = text.getEventName(newAlert);
      const action = text.getAdvice(newAlert).title;
      AccessibilityInfo.announceForAccessibility(t('announcement', { event, action }));
    }
  }, [alerts, t, text]);
}

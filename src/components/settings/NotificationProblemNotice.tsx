import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSystemLinks } from '../../hooks/useSystemLinks';
import { selectWatchedDeviceLocation, selectWatchedPlaces } from '../../store/alertSelectors';
import { useAppSelector } from '../../store/hooks';
import {
  selectAreNotificationsOn,
  selectIsNotificationPermissionDenied,
  selectRegistrationStatus,
} from '../../store/slices/notificationsSlice';
import { Notice } from '../common';

/** Says why notifications cannot arrive, so that their absence is not taken for safety. */
export function NotificationProblemNotice(): ReactNode {
  const { t } = useTranslation('settings');
  const { openAppSettings } = useSystemLinks();
  const areNotificationsOn = useAppSelector(selectAreNotificationsOn);
  const isPermissionDenied = useAppSelector(selectIsNotificationPermissionDenied);
  const registrationStatus = useAppSelector(selectRegistrationStatus);
  const locations = [
    useAppSelector(selectWatchedDeviceLocation),
    ...useAppSelector(selectWatchedPlaces),
  ];

  if (isPermissionDenied) {
    return (
      <Notice
        tone="warning"
        icon="bell-off-outline"
        message={t('notifications.denied')}
        action={{ label: t('notifications.openSystemSettings'), onPress: openAppSettings }}
      />
    );
  }
  if (areNotificationsOn && registrationStatus === 'failed') {
    return (
      <Notice tone="warning" icon="bell-alert-outline" message={t('notifications.syncFailed')} />
    );
  }
  if (areNotificationsOn && !locations.some(location => location?.isCovered)) {
    return <Notice tone="warning" message={t('notifications.nothingToWatch')} />;
  }
  return null;
}

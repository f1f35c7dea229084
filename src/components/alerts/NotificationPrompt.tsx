import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { enableNotifications } from '../../store/notificationPermission';
import {
  selectAreNotificationsOn,
  selectIsNotificationPermissionDenied,
} from '../../store/slices/notificationsSlice';
import { Card, ListRow, Text } from '../common';
import { NotificationProblemNotice } from '../settings/NotificationProblemNotice';

/** Offers to turn notifications on, or says why they cannot arrive. */
export function NotificationPrompt(): ReactNode {
  const { t } = useTranslation('alerts');
  const dispatch = useAppDispatch();
  const areNotificationsOn = useAppSelector(selectAreNotificationsOn);
  const isPermissionDenied = useAppSelector(selectIsNotificationPermissionDenied);

  if (areNotificationsOn || isPermissionDenied) {
    return <NotificationProblemNotice />;
  }
  return (
    <Card isList>
      <ListRow
        icon="bell-ring-outline"
        title={t('prompt.title')}
        subtitle={t('prompt.message')}
        accessibilityLabel={[t('prompt.title'), t('prompt.message'), t('prompt.action')].join(', ')}
        onPress={() => dispatch(enableNotifications())}
        trailing={
          <Text variant="label" color="info" maxFontSizeMultiplier={1.3}>
            {t('prompt.action')}
          </Text>
        }
      />
    </Card>
  );
}

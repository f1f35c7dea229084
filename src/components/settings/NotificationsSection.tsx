import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';

import { HAZARDS } from '../../domain/hazards';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { enableNotifications } from '../../store/notificationPermission';
import {
  notificationsDisabled,
  selectAlertHazards,
  selectAreNotificationsOn,
  selectRegistrationStatus,
} from '../../store/slices/notificationsSlice';
import { spacing, useTheme } from '../../theme';
import { Card, ListRow, Section, showErrorToast, showSuccessToast, Text } from '../common';
import { NotificationProblemNotice } from './NotificationProblemNotice';

function NotificationSwitch(): ReactNode {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const areNotificationsOn = useAppSelector(selectAreNotificationsOn);
  const [isPrompting, setIsPrompting] = useState(false);

  async function turnOn(): Promise<void> {
    setIsPrompting(true);
    await dispatch(enableNotifications()).finally(() => setIsPrompting(false));
  }

  return (
    <Switch
      aria-label={t('notifications.toggle')}
      value={areNotificationsOn || isPrompting}
      onValueChange={isOn => (isOn ? turnOn() : void dispatch(notificationsDisabled()))}
      trackColor={{ false: colors.borderStrong, true: colors.primary }}
      thumbColor={colors.onInverse}
      hitSlop={spacing.md}
    />
  );
}

function TestNotificationRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { pushGateway } = useServices();
  const isRegistered = useAppSelector(selectRegistrationStatus) === 'registered';
  const [isSending, setIsSending] = useState(false);

  async function sendTest(): Promise<void> {
    setIsSending(true);
    try {
      await pushGateway.sendTestNotification();
      showSuccessToast(t('notifications.testSent'));
    } catch {
      showErrorToast(t('notifications.testFailed'), sendTest);
    }
    setIsSending(false);
  }

  return (
    <ListRow
      icon="send-outline"
      title={t('notifications.test')}
      trailing={null}
      isDisabled={isSending || !isRegistered}
      onPress={sendTest}
    />
  );
}

export function NotificationsSection(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { backgroundDelivery } = useServices();
  const areNotificationsOn = useAppSelector(selectAreNotificationsOn);
  const selectedCount = useAppSelector(selectAlertHazards).length;
  const totalCount = HAZARDS.length;

  return (
    <Section title={t('notifications.title')}>
      <Card isList>
        <ListRow
          icon="bell-ring-outline"
          title={t('notifications.toggle')}
          subtitle={t('notifications.toggleHint')}
          trailing={<NotificationSwitch />}
          hasDivider
        />
        <ListRow
          icon="filter-variant"
          title={t('hazards.title')}
          subtitle={
            selectedCount === totalCount
              ? t('hazards.all')
              : t('hazards.some', { selectedCount, totalCount })
          }
          hasDivider={areNotificationsOn}
          onPress={() => navigation.navigate('AlertHazards')}
        />
        {areNotificationsOn && <TestNotificationRow />}
      </Card>
      <NotificationProblemNotice />
      {areNotificationsOn && (
        <Text variant="caption" color="textSecondary">
          {t(`notifications.mode.${backgroundDelivery.mode}`)}
        </Text>
      )}
    </Section>
  );
}

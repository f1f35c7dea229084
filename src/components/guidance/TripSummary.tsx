import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Shelter } from '../../api/generated/api';
import type { Destination } from '../../domain/destination';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { enableNotifications } from '../../store/notificationPermission';
import {
  selectAreNotificationsOn,
  selectIsNotificationPermissionDenied,
} from '../../store/slices/notificationsSlice';
import { tripEnded } from '../../store/slices/tripSlice';
import { spacing } from '../../theme';
import { Button, Notice, Text } from '../common';
import { NotificationProblemNotice } from '../settings/NotificationProblemNotice';
import { ShelterBadges } from '../shelters/ShelterBadges';

interface TripSummaryProps {
  destination: Destination;
  shelter: Shelter | undefined;
}

/** The shelter that the user is going to, while nothing is wrong with it. */
export function TripSummary({ destination, shelter }: TripSummaryProps): ReactNode {
  const { t } = useTranslation('guidance');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const areNotificationsOn = useAppSelector(selectAreNotificationsOn);
  const isPermissionDenied = useAppSelector(selectIsNotificationPermissionDenied);
  const { shelterId, name } = destination;

  return (
    <>
      <View>
        <Text role="heading" variant="heading">
          {t('trip.title', { name })}
        </Text>
        {areNotificationsOn && (
          <Text variant="secondary" color="textSecondary">
            {t('trip.watching')}
          </Text>
        )}
      </View>
      {shelter && <ShelterBadges shelter={shelter} />}
      <View style={styles.actions}>
        <Button
          label={t('match.go.drive')}
          accessibilityLabel={t('match.go.driveLabel', { name })}
          icon="near-me"
          onPress={() => navigation.navigate('RoutePicker', { shelterId })}
          style={styles.action}
        />
        <Button
          label={t('trip.end')}
          variant="secondary"
          onPress={() => dispatch(tripEnded())}
          style={styles.action}
        />
      </View>
      {areNotificationsOn || isPermissionDenied ? (
        <NotificationProblemNotice />
      ) : (
        <Notice
          icon="bell-ring-outline"
          message={t('trip.notificationsOff')}
          action={{ label: t('trip.turnOn'), onPress: () => dispatch(enableNotifications()) }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});

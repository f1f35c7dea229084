import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';

/** Opens the alert or the shelter that a pressed notification is about. */
export function useNotificationPresses(): void {
  const navigation = useNavigation();
  const { notifications } = useServices();

  useEffect(
    () =>
      notifications.subscribeToPresses(({ type, id }) => {
        if (type === 'alert') {
          navigation.navigate('AlertDetail', { alertId: id });
        } else {
          navigation.navigate('ShelterDetail', { shelterId: id });
        }
      }),
    [navigation, notifications],
  );
}

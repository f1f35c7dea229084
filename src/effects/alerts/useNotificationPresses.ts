import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { searchCleared } from '../../store/slices/mapSlice';

/** Opens a pressed notification's alert or, for a destination, the map that offers the backup. */
export function useNotificationPresses(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { notifications } = useServices();

  useEffect(
    () =>
      notifications.subscribeToPresses(({ type, id }) => {
        if (type === 'alert') {
          navigation.navigate('AlertDetail', { alertId: id });
        } else {
          dispatch(searchCleared());
          navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
        }
      }),
    [dispatch, navigation, notifications],
  );
}

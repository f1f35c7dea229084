import { useNavigation } from '@react-navigation/native';

import type { ShelterSummary } from '../api/generated/api';
import type { TravelMode } from '../domain/navigationApps';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectNeeds } from '../store/slices/needsSlice';
import { routePreferencesChanged } from '../store/slices/routePreferencesSlice';
import { startTrip } from '../store/startTrip';

type GoToShelter = (
  shelter: Pick<ShelterSummary, 'id' | 'name' | 'lat' | 'lon'>,
  mode: TravelMode,
) => void;

/** Returns a function that makes a shelter the destination and opens its route. */
export function useGoToShelter(): GoToShelter {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const needsStepFree = useAppSelector(selectNeeds).includes('accessible');

  return (shelter, mode) => {
    dispatch(routePreferencesChanged({ mode, ...(needsStepFree && { isStepFree: true }) }));
    dispatch(startTrip(shelter));
    navigation.navigate('RoutePicker', { shelterId: shelter.id });
  };
}

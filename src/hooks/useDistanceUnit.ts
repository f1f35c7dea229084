import type { DistanceUnit } from '../domain/units';
import { useServices } from '../services/ServicesContext';
import { useAppSelector } from '../store/hooks';
import { selectDistanceUnitPreference } from '../store/slices/preferencesSlice';

export function useDistanceUnit(): DistanceUnit {
  const { deviceLocale } = useServices();
  const preference = useAppSelector(selectDistanceUnitPreference);
  if (preference !== 'system') {
    return preference;
  }
  return deviceLocale.usesMetricSystem() ? 'km' : 'mi';
}

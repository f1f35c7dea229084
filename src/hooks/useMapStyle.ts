import type { MapStyle } from '../services/mapView';
import { useAppSelector } from '../store/hooks';
import { selectMapStylePreference } from '../store/slices/mapSlice';
import { useTheme } from '../theme';

/** Returns the style that the user chose, else the one that matches the theme. */
export function useMapStyle(): MapStyle {
  const preference = useAppSelector(selectMapStylePreference);
  const { isDark } = useTheme();
  if (preference !== 'auto') {
    return preference;
  }
  return isDark ? 'dark' : 'light';
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createRegion } from '../../domain/coordinates';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme';

export function MapScreen(): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { isDark } = useTheme();
  const { position } = useDeviceLocation();

  return (
    <MapView
      key={position ? 'located' : 'world'}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={t('tabs.Map')}
      initialRegion={
        position ? createRegion(position, 0.05) : createRegion({ lat: 30, lon: -60 }, 100)
      }
      mapStyle={isDark ? 'dark' : 'light'}
      userPosition={position}
    />
  );
}

import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { showErrorToast } from '../../components/common';
import type { Coordinates } from '../../domain/coordinates';
import type { ShelterFilter } from '../../domain/shelterFilter';
import { useAlertAreas } from '../../hooks/useAlertAreas';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMapStyle } from '../../hooks/useMapStyle';
import type { MapPadding } from '../../services/mapView';
import { useServices } from '../../services/ServicesContext';
import type { MapCamera } from './useMapCamera';
import { useShelterMarkers } from './useShelterMarkers';
import { useViewportPins } from './useViewportPins';

const CLUSTER_ZOOM_FACTOR = 3;

interface ShelterMapProps {
  camera: MapCamera;
  filter: ShelterFilter;
  padding: MapPadding;
  canRequestPins: boolean;
}

export function ShelterMap({
  camera,
  filter,
  padding,
  canRequestPins,
}: ShelterMapProps): ReactNode {
  const { t } = useTranslation('shelters');
  const { MapView } = useServices();
  const { position } = useDeviceLocation();
  const mapStyle = useMapStyle();
  const alertAreas = useAlertAreas();
  const isOnline = useIsOnline();
  // A map that another screen covers loads no tiles, which is not a failure.
  const isFocused = useIsFocused();
  const [loadAttempt, setLoadAttempt] = useState(0);
  const { mapRef, region, zoomTo, handleReady, handleRegionChange } = camera;

  const zoomToCluster = useCallback(
    (center: Coordinates) =>
      zoomTo({
        ...center,
        latDelta: region.latDelta / CLUSTER_ZOOM_FACTOR,
        lonDelta: region.lonDelta / CLUSTER_ZOOM_FACTOR,
      }),
    [region, zoomTo],
  );
  const markers = useShelterMarkers(useViewportPins(region, filter, canRequestPins), zoomToCluster);

  const reportLoadError = (): void => {
    if (isOnline) {
      showErrorToast(t('map.loadFailed'), () => setLoadAttempt(attempt => attempt + 1));
    }
  };

  return (
    <MapView
      key={loadAttempt}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={t('map.label')}
      initialRegion={region}
      mapStyle={mapStyle}
      padding={padding}
      markers={markers}
      polygons={alertAreas}
      userPosition={position}
      onReady={handleReady}
      onRegionChange={handleRegionChange}
      onPress={() => Keyboard.dismiss()}
      onLoadError={isFocused ? reportLoadError : undefined}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Shelter } from '../../api/generated/api';
import { getShelterAppearance } from '../../components/shelters/shelterAppearance';
import { StatusPin } from '../../components/shelters/ShelterPin';
import { getOperatingStatus } from '../../domain/operatingStatus';
import { getRegionAround } from '../../domain/viewport';
import { useMapStyle } from '../../hooks/useMapStyle';
import { useNow } from '../../hooks/useNow';
import type { MapMarker } from '../../services/mapView';
import { useServices } from '../../services/ServicesContext';

const RADIUS_METERS = 250;
const WINDOW_FRACTION = 0.19;

interface ShelterMapPreviewProps {
  shelter: Shelter;
  /** The height of the status bar that the map extends behind. */
  topInset: number;
}

export function ShelterMapPreview({ shelter, topInset }: ShelterMapPreviewProps): ReactNode {
  const { t } = useTranslation('shelters');
  const { MapView } = useServices();
  const mapStyle = useMapStyle();
  const { height } = useWindowDimensions();
  const appearance = getShelterAppearance({
    ...shelter,
    operatingStatus: getOperatingStatus(shelter, useNow()),
  });

  const marker: MapMarker = {
    id: appearance,
    coordinates: shelter,
    content: <StatusPin appearance={appearance} isProminent />,
    anchor: 'center',
    accessibilityLabel: t(`map.legend.${appearance}`),
  };

  return (
    <MapView
      key={`${shelter.lat}:${shelter.lon}`}
      style={{ height: topInset + Math.round(height * WINDOW_FRACTION) }}
      accessibilityLabel={t('detail.mapLabel')}
      initialRegion={getRegionAround(shelter, RADIUS_METERS)}
      mapStyle={mapStyle}
      padding={{ top: topInset, right: 0, bottom: 0, left: 0 }}
      markers={[marker]}
      isInteractive={false}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShelterPin as Pin } from '../../api/generated/api';
import { getShelterAppearance } from '../../components/shelters/shelterAppearance';
import { ClusterPin, StatusPin } from '../../components/shelters/ShelterPin';
import type { Coordinates } from '../../domain/coordinates';
import type { ClusteredPins } from '../../domain/pinClusters';
import type { MapMarker } from '../../services/mapView';

export function useShelterMarkers(
  { pins, clusters }: ClusteredPins<Pin>,
  onClusterPress: (center: Coordinates) => void,
): MapMarker[] {
  const { t } = useTranslation('shelters');
  const navigation = useNavigation();

  return useMemo(() => {
    const clusterMarkers = clusters.map(({ lat, lon, count }): MapMarker => ({
      id: `${lat}:${lon}:${count}`,
      coordinates: { lat, lon },
      content: <ClusterPin count={count} />,
      anchor: 'center',
      accessibilityLabel: t('map.cluster', { count }),
      onPress: () => onClusterPress({ lat, lon }),
    }));
    const pinMarkers = pins.map((pin): MapMarker => {
      const appearance = getShelterAppearance(pin);
      return {
        id: `${pin.id}:${appearance}`,
        coordinates: { lat: pin.lat, lon: pin.lon },
        content: <StatusPin appearance={appearance} />,
        anchor: 'center',
        accessibilityLabel: t('map.pin', { name: pin.name, state: t(`map.legend.${appearance}`) }),
        onPress: () => navigation.navigate('ShelterDetail', { shelterId: pin.id }),
      };
    });
    return [...clusterMarkers, ...pinMarkers];
  }, [clusters, navigation, onClusterPress, pins, t]);
}

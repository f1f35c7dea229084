import { Icon } from '../../components/common';
import type { Coordinates } from '../../domain/coordinates';
import type { MapMarker } from '../../services/mapView';

export const STREET_SPAN_DEGREES = 0.012;

export function createLocationMarker(
  coordinates: Coordinates,
  accessibilityLabel: string,
): MapMarker {
  return {
    id: 'location',
    coordinates,
    anchor: 'bottom',
    accessibilityLabel,
    content: <Icon name="map-marker" size={48} color="primary" />,
  };
}

import { useEffect, useState, type ReactNode } from 'react';
import { Marker } from 'react-native-maps';

import type { MapMarker } from '../mapView';

/** Long enough for the content's first layout and glyph rendering. */
const RASTERIZATION_DELAY_MS = 500;

const ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

export function GoogleMapMarker({ marker }: { marker: MapMarker }): ReactNode {
  // A tracked marker is rasterized on every frame, so tracking stops after the first draw.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), RASTERIZATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: marker.coordinates.lat, longitude: marker.coordinates.lon }}
      anchor={ANCHORS[marker.anchor]}
      accessibilityLabel={marker.accessibilityLabel}
      accessibilityRole={marker.onPress ? 'button' : 'image'}
      tracksViewChanges={isTracking}
      stopPropagation
      onPress={() => marker.onPress?.()}
    >
      {marker.content}
    </Marker>
  );
}

import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Shelter } from '../../api/generated/api';
import { createRegion } from '../../domain/coordinates';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useMapStyle } from '../../hooks/useMapStyle';
import type { RoutePreview } from '../../hooks/useRoutePreviews';
import type { MapViewHandle } from '../../services/mapView';
import { useServices } from '../../services/ServicesContext';
import { radius } from '../../theme';
import { showErrorToast } from '../common';
import { getShelterAppearance } from '../shelters/shelterAppearance';
import { ShelterPin } from '../shelters/ShelterPin';
import { createRoutePolylines, createStraightLine } from './routePolylines';
import { useWarningPolygons } from './useWarningPolygons';

const INITIAL_SPAN_DEGREES = 0.02;
const FIT_MARGIN = 32;
/** With `FIT_MARGIN`, it keeps the route from passing under the back button. */
const BACK_BUTTON_CLEARANCE = 36;

interface RouteMapProps {
  shelter: Shelter;
  preview: RoutePreview;
}

/** The panel's rounded corners overlap the bottom of the map by `radius.sheet`. */
export function RouteMap({ shelter, preview }: RouteMapProps): ReactNode {
  const { t } = useTranslation('route');
  const { MapView } = useServices();
  const { position } = useDeviceLocation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapViewHandle>(null);
  const [attempt, setAttempt] = useState(0);
  const [readyAttempt, setReadyAttempt] = useState<number | null>(null);
  const [height, setHeight] = useState(0);

  const route = preview.status === 'ready' ? preview.route : null;
  const straightLineOrigin = preview.status === 'unavailable' ? position : null;
  const polylines = useMemo(() => {
    if (route) {
      return createRoutePolylines(route, shelter);
    }
    return straightLineOrigin ? [createStraightLine('straight', straightLineOrigin, shelter)] : [];
  }, [route, shelter, straightLineOrigin]);

  const fitToRoute = useEffectEvent(() => {
    if (position && preview.status !== 'loading') {
      const points = [position, shelter, ...polylines.flatMap(polyline => polyline.points)];
      mapRef.current?.fitToPoints(points, FIT_MARGIN, !isMotionReduced);
    }
  });
  // A refresh that returns the same line leaves the camera where the user moved it.
  useEffect(() => {
    if (readyAttempt !== null) {
      fitToRoute();
    }
  }, [readyAttempt, height, preview.status, route?.polyline]);

  return (
    <View style={styles.container} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <MapView
        key={attempt}
        ref={mapRef}
        style={styles.map}
        accessibilityLabel={t('map.label', { name: shelter.name })}
        initialRegion={createRegion(shelter, INITIAL_SPAN_DEGREES)}
        mapStyle={useMapStyle()}
        padding={{ top: insets.top, right: 0, bottom: radius.sheet, left: BACK_BUTTON_CLEARANCE }}
        markers={[
          {
            id: `${shelter.id}/${getShelterAppearance(shelter)}`,
            coordinates: shelter,
            content: <ShelterPin shelter={shelter} isProminent />,
            anchor: 'center',
            accessibilityLabel: shelter.name,
          },
        ]}
        polygons={useWarningPolygons(route)}
        polylines={polylines}
        userPosition={position}
        onReady={() => setReadyAttempt(attempt)}
        onLoadError={() => showErrorToast(t('map.loadFailed'), () => setAttempt(attempt + 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginBottom: -radius.sheet },
  map: { flex: 1 },
});

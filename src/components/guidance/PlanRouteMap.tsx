import { decode } from '@mapbox/polyline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getAreaRegion } from '../../domain/alertArea';
import type { Coordinates } from '../../domain/coordinates';
import type { PlanShelter } from '../../domain/plan';
import type { SavedPlace } from '../../domain/savedPlace';
import { useFormatters } from '../../hooks/useFormatters';
import { usePlanRoute } from '../../hooks/usePlanRoute';
import type { MapMarker } from '../../services/mapView';
import { useServices } from '../../services/ServicesContext';
import { createThemedStyles, pinColors, radius, useTheme } from '../../theme';
import { routeColors } from '../../theme/routeColors';
import { Notice, Skeleton, Text, type IconName } from '../common';
import { useFormatDuration } from '../route/useFormatDuration';
import { GlyphPin } from '../shelters/ShelterPin';

const MAP_HEIGHT = 200;

interface PlanRouteMapProps {
  place: SavedPlace;
  shelter: PlanShelter;
}

/** The stored route from a saved place to its primary shelter. */
export function PlanRouteMap({ place, shelter }: PlanRouteMapProps): ReactNode {
  const { t } = useTranslation('guidance');
  const { MapView } = useServices();
  const { isDark } = useTheme();
  const styles = useStyles();
  const { formatDistance } = useFormatters();
  const formatDuration = useFormatDuration();
  const { route, isLoading } = usePlanRoute(place, shelter);
  const points = decode(route?.polyline ?? '').map(([lat, lon]) => ({ lat, lon }));
  const region = getAreaRegion([{ outline: [place, shelter, ...points] }]);
  const mapStyle = isDark ? 'dark' : 'light';

  if (!route || !region) {
    return isLoading ? (
      <Skeleton height={MAP_HEIGHT} borderRadius={radius.card} />
    ) : (
      <Notice message={t('plan.noRoute')} />
    );
  }

  function createMarker(coordinates: Coordinates, icon: IconName, label: string): MapMarker {
    const content = <GlyphPin icon={icon} color={pinColors.cluster} />;
    return {
      id: icon,
      coordinates,
      content,
      anchor: 'center',
      accessibilityLabel: label,
    };
  }

  return (
    <>
      <View style={styles.frame}>
        <MapView
          key={route.requestKey}
          accessibilityLabel={t('plan.routeMap')}
          initialRegion={region}
          mapStyle={mapStyle}
          markers={[
            createMarker(place, 'map-marker', place.label),
            createMarker(shelter, 'flag-checkered', shelter.name),
          ]}
          polylines={[{ id: 'route', points, color: routeColors.clear, width: 5 }]}
          isInteractive={false}
          style={styles.map}
        />
      </View>
      <Text variant="secondary" color="textSecondary">
        {t(`plan.routeSummary.${route.mode}`, {
          duration: formatDuration(route.durationSeconds),
          distance: formatDistance(route.distanceMeters),
        })}
      </Text>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    height: MAP_HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  map: { flex: 1 },
}));

import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useListShelterPinsQuery, type ShelterPin } from '../../api/generated/api';
import { toFilterParams } from '../../api/shelterFilterParams';
import type { MapRegion } from '../../domain/coordinates';
import { getOperatingStatus } from '../../domain/operatingStatus';
import { createPinClusterer, type ClusteredPins } from '../../domain/pinClusters';
import { matchesFilter, type ShelterFilter } from '../../domain/shelterFilter';
import { getMarkerBounds, getZoomLevel } from '../../domain/viewport';
import { useIsOnline } from '../../hooks/useIsOnline';
import { SHELTER_POLLING_OPTIONS } from '../../hooks/useNearestShelters';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../store/hooks';
import { selectCachedShelters } from '../../store/slices/shelterCacheSlice';

const LAPSE_CHECK_INTERVAL_MS = 5 * 60_000;

/** Returns the clustered pins of `region`: the server's if it is answering, else the cached ones. */
export function useViewportPins(
  region: MapRegion,
  filter: ShelterFilter,
  isEnabled: boolean,
): ClusteredPins<ShelterPin> {
  const { width } = useWindowDimensions();
  const now = useNow(LAPSE_CHECK_INTERVAL_MS);
  const isOnline = useIsOnline();
  const cachedShelters = useAppSelector(selectCachedShelters);
  const bounds = useMemo(() => getMarkerBounds(region), [region]);
  const { data, isError } = useListShelterPinsQuery(
    isOnline && isEnabled ? { ...bounds, ...toFilterParams(filter) } : skipToken,
    SHELTER_POLLING_OPTIONS,
  );
  const canUseCache = cachedShelters.length > 0 && (!isOnline || isError);
  const serverPins = canUseCache ? undefined : data;

  const clusterPins = useMemo(() => {
    const listCachedPins = (): ShelterPin[] =>
      cachedShelters
        .filter(shelter => matchesFilter(shelter, filter, now))
        .map(shelter => ({ ...shelter, operatingStatus: getOperatingStatus(shelter, now) }));
    return createPinClusterer(serverPins ?? { pins: listCachedPins(), clusters: [] });
  }, [cachedShelters, filter, now, serverPins]);

  const zoom = getZoomLevel(region, width);
  return useMemo(() => clusterPins(bounds, zoom), [bounds, clusterPins, zoom]);
}

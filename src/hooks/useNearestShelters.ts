import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useListNearestSheltersQuery, type ShelterSummary } from '../api/generated/api';
import { toFilterParams } from '../api/shelterFilterParams';
import type { Coordinates } from '../domain/coordinates';
import { findNearest, sortByDistance, type WithDistance } from '../domain/nearestShelters';
import { matchesFilter, type ShelterFilter } from '../domain/shelterFilter';
import { roundCoordinates } from '../domain/viewport';
import { useAppSelector } from '../store/hooks';
import {
  isInCircle,
  selectCachedAreas,
  selectCachedShelters,
} from '../store/slices/shelterCacheSlice';
import { useNow } from './useNow';

/** About 110 m. The distances shown are computed from the exact origin. */
const REQUEST_STEPS_PER_DEGREE = 1000;

/** Covers the changes that are missed while the socket is down. */
export const SHELTER_POLLING_OPTIONS = {
  pollingInterval: 5 * 60_000,
  skipPollingIfUnfocused: true,
  refetchOnFocus: true,
  refetchOnMountOrArgChange: true,
};

export interface NearestList {
  entries: WithDistance<ShelterSummary>[];
  /** An empty list from the cache does not prove that no shelter is near. */
  source: 'server' | 'cache';
  /** Epoch milliseconds. */
  updatedAt: number;
}

export interface NearestShelters {
  /** Null until the server has answered, unless the cache covers the origin. */
  list: NearestList | null;
  error: unknown;
  isFetching: boolean;
  refetch(): void;
}

export function useNearestShelters(
  origin: Coordinates | null,
  filter: ShelterFilter,
): NearestShelters {
  const now = useNow();
  const areasByKey = useAppSelector(selectCachedAreas);
  const cachedShelters = useAppSelector(selectCachedShelters);
  const { currentData, fulfilledTimeStamp, error, isFetching, refetch } =
    useListNearestSheltersQuery(
      origin
        ? { ...roundCoordinates(origin, REQUEST_STEPS_PER_DEGREE), ...toFilterParams(filter) }
        : skipToken,
      SHELTER_POLLING_OPTIONS,
    );

  const list = useMemo((): NearestList | null => {
    if (origin === null) {
      return null;
    }
    if (currentData && fulfilledTimeStamp) {
      // "Open now" can lapse between the response and now.
      const items = currentData.items.filter(shelter => matchesFilter(shelter, filter, now));
      return {
        entries: sortByDistance(items, origin),
        source: 'server',
        updatedAt: fulfilledTimeStamp,
      };
    }
    const coveringAreas = Object.values(areasByKey).filter(area => isInCircle(origin, area));
    if (coveringAreas.length === 0) {
      return null;
    }
    return {
      entries: findNearest(
        cachedShelters.filter(shelter => matchesFilter(shelter, filter, now)),
        origin,
      ),
      source: 'cache',
      updatedAt: Math.min(...coveringAreas.map(area => area.syncedAt)),
    };
  }, [areasByKey, cachedShelters, currentData, filter, fulfilledTimeStamp, now, origin]);

  return { list, error, isFetching, refetch };
}

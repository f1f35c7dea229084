import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useGetShelterQuery, type Alert } from '../api/generated/api';
import { findBestMatch, type BestMatch, type ShelterMatch } from '../domain/bestMatch';
import type { Coordinates } from '../domain/coordinates';
import { EMPTY_FILTER } from '../domain/shelterFilter';
import { useAppSelector } from '../store/hooks';
import { selectNeeds } from '../store/slices/needsSlice';
import { selectCachedShelters } from '../store/slices/shelterCacheSlice';
import { useIsOnline } from './useIsOnline';
import { useNearestShelters } from './useNearestShelters';
import { useNow } from './useNow';

export interface BestMatchResult extends BestMatch {
  /** Unless it is `ready`, the absence of a shelter proves nothing. */
  status: 'ready' | 'loading' | 'unavailable';
}

/** The cache can be minutes old. The response updates it, which replaces a pick that has filled. */
function useStatusCheck(match: ShelterMatch | null, listedIds: Set<string>): void {
  const id = match?.shelter.id;
  useGetShelterQuery(id && !listedIds.has(id) ? { id } : skipToken, { refetchOnFocus: true });
}

/**
 * Ranks the cached and the nearest shelters on the device, so that it works offline and the needs
 * are never sent. `alerts` are those at `origin`.
 */
export function useBestMatch(
  origin: Coordinates,
  alerts: Alert[],
  excludedShelterId?: string,
): BestMatchResult {
  const now = useNow();
  const isOnline = useIsOnline();
  const needs = useAppSelector(selectNeeds);
  const cachedShelters = useAppSelector(selectCachedShelters);
  const { list, error } = useNearestShelters(origin, EMPTY_FILTER);

  const listedIds = useMemo(() => new Set(list?.entries.map(entry => entry.shelter.id)), [list]);

  const match = useMemo(() => {
    const shelters = [
      ...(list?.entries ?? []).map(entry => entry.shelter),
      ...cachedShelters.filter(shelter => !listedIds.has(shelter.id)),
    ].filter(shelter => shelter.id !== excludedShelterId);
    return findBestMatch({ origin, alerts, needs, shelters, now });
  }, [alerts, cachedShelters, excludedShelterId, list, listedIds, needs, now, origin]);

  useStatusCheck(match.primary, listedIds);
  useStatusCheck(match.backup, listedIds);

  const statusWithoutList = isOnline && !error ? 'loading' : 'unavailable';
  return { ...match, status: list ? 'ready' : statusWithoutList };
}

import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useSearchPlacesQuery } from '../api/generated/api';
import { createNameSearch } from '../domain/nameSearch';
import { sortByDistance } from '../domain/nearestShelters';
import { roundCoordinates } from '../domain/viewport';
import { useAppSelector } from '../store/hooks';
import { selectDevicePosition } from '../store/slices/locationSlice';
import type { Place } from '../store/slices/mapSlice';
import { selectCachedShelters } from '../store/slices/shelterCacheSlice';
import { useDebouncedValue } from './useDebouncedValue';
import { useIsOnline } from './useIsOnline';

export const MIN_QUERY_LENGTH = 2;

const DEBOUNCE_DELAY_MS = 250;
const MAX_CACHED_MATCH_COUNT = 8;
const BIAS_STEPS_PER_DEGREE = 10;

export interface PlaceSuggestion extends Place {
  name: string;
  /** What tells places of the same name apart, such as the state or the address. */
  locality: string | null;
  shelterId: string | null;
}

export interface PlaceSuggestions {
  suggestions: PlaceSuggestion[];
  /** Unless it is `complete`, the suggestions are incomplete or belong to an earlier query. */
  status: 'complete' | 'searching' | 'offline' | 'failed';
  retry(): void;
}

/** Geocodes `query`. Until the server answers, it searches the names of the cached shelters. */
export function usePlaceSuggestions(query: string): PlaceSuggestions {
  const isOnline = useIsOnline();
  const position = useAppSelector(selectDevicePosition);
  const cachedShelters = useAppSelector(selectCachedShelters);
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_DELAY_MS);
  const bias = position && roundCoordinates(position, BIAS_STEPS_PER_DEGREE);
  const { data, currentData, isError, refetch } = useSearchPlacesQuery(
    isOnline && debouncedQuery.length >= MIN_QUERY_LENGTH
      ? { q: debouncedQuery, ...bias }
      : skipToken,
  );

  const searchNames = useMemo(() => createNameSearch(cachedShelters), [cachedShelters]);
  const cachedMatches = useMemo(() => {
    const matches = searchNames(query);
    const ordered = position
      ? sortByDistance(matches, position).map(entry => entry.shelter)
      : matches;
    return ordered.slice(0, MAX_CACHED_MATCH_COUNT).map(({ id, name, address, lat, lon }) => ({
      label: name,
      name,
      locality: address,
      lat,
      lon,
      shelterId: id,
    }));
  }, [position, query, searchNames]);

  if (!isOnline) {
    return { suggestions: cachedMatches, status: 'offline', retry: refetch };
  }
  if (query === debouncedQuery && currentData) {
    return { suggestions: currentData.items, status: 'complete', retry: refetch };
  }
  if (query === debouncedQuery && isError) {
    return { suggestions: cachedMatches, status: 'failed', retry: refetch };
  }
  return { suggestions: data?.items ?? cachedMatches, status: 'searching', retry: refetch };
}

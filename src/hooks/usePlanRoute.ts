import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';

import { useGetRouteQuery } from '../api/generated/api';
import type { PlanRoute, PlanShelter } from '../domain/plan';
import type { SavedPlace } from '../domain/savedPlace';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectNeeds } from '../store/slices/needsSlice';
import { planRouteStored, selectPlan } from '../store/slices/plansSlice';

/** Returns the stored route from `place` to `shelter`, and fetches and stores it if there is none. */
export function usePlanRoute(
  place: SavedPlace,
  shelter: PlanShelter,
): { route: PlanRoute | null; isLoading: boolean } {
  const dispatch = useAppDispatch();
  const needs = useAppSelector(selectNeeds);
  const storedRoute = useAppSelector(state => selectPlan(state, place.id)?.route);
  const mode = needs.includes('noCar') ? 'walk' : 'drive';
  const request = {
    mode,
    fromLat: place.lat,
    fromLon: place.lon,
    toLat: shelter.lat,
    toLon: shelter.lon,
    stepFree: mode === 'walk' && needs.includes('accessible'),
  } as const;
  const requestKey = JSON.stringify(request);
  const route = storedRoute?.requestKey === requestKey ? storedRoute : null;
  const { currentData, isFetching } = useGetRouteQuery(route ? skipToken : request);

  useEffect(() => {
    if (currentData) {
      const { polyline, distanceMeters, durationSeconds } = currentData;
      const newRoute = { mode, requestKey, polyline, distanceMeters, durationSeconds } as const;
      dispatch(planRouteStored({ placeId: place.id, route: newRoute }));
    }
  }, [currentData, dispatch, mode, place.id, requestKey]);

  return { route, isLoading: isFetching };
}

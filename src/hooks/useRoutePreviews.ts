import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import { isApiError } from '../api/apiError';
import { useGetRouteQuery, type GetRouteApiArg, type RouteResponse } from '../api/generated/api';
import { getDistanceMeters, type Coordinates } from '../domain/coordinates';
import type { TravelMode } from '../domain/navigationApps';
import { useAppSelector } from '../store/hooks';
import { selectIsStepFree } from '../store/slices/routePreferencesSlice';
import { useDeviceLocation } from './useDeviceLocation';
import { useIsOnline } from './useIsOnline';

const REFRESH_INTERVAL_MS = 60_000;
/** Smaller movements, including position noise, keep the current route. */
const REROUTE_DISTANCE_METERS = 100;
/** The server's answers that no route exists, as opposed to failures of the request. */
const NO_ROUTE_CODES = ['no_road_graph', 'outside_road_graph', 'no_route'] as const;

export type UnavailableReason = (typeof NO_ROUTE_CODES)[number] | 'offline' | 'failed';

export type RoutePreview = (
  | { status: 'loading' | 'noOrigin' }
  | { status: 'ready'; route: RouteResponse }
  | { status: 'unavailable'; reason: UnavailableReason }
) & {
  /** The failure of the latest request, if a retry can succeed. */
  error?: unknown;
  refetch(): void;
};

/** Follows the device in steps. Offline it stays fixed, so that a loaded route is not discarded. */
function useRouteOrigin(): Coordinates | null {
  const { position } = useDeviceLocation();
  const isOnline = useIsOnline();
  const [origin, setOrigin] = useState(position);

  const shouldUpdate =
    origin && position
      ? isOnline && getDistanceMeters(origin, position) > REROUTE_DISTANCE_METERS
      : origin !== position;
  if (shouldUpdate) {
    setOrigin(position);
  }
  return origin;
}

function useRoutePreview(request: GetRouteApiArg | null): RoutePreview {
  const isOnline = useIsOnline();
  const { status: locationStatus } = useDeviceLocation();
  const { currentData, error, isError, refetch } = useGetRouteQuery(request ?? skipToken, {
    pollingInterval: isOnline ? REFRESH_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
    refetchOnFocus: true,
    refetchOnMountOrArgChange: true,
  });

  const noRouteCode = NO_ROUTE_CODES.find(code => isApiError(error) && error.code === code);
  if (request === null) {
    return { status: locationStatus === 'locating' ? 'loading' : 'noOrigin', refetch };
  }
  // A closure can invalidate a route that is still cached, so this check comes first.
  if (noRouteCode) {
    return { status: 'unavailable', reason: noRouteCode, refetch };
  }
  if (currentData) {
    return { status: 'ready', route: currentData, error, refetch };
  }
  if (!isOnline) {
    return { status: 'unavailable', reason: 'offline', refetch };
  }
  return isError
    ? { status: 'unavailable', reason: 'failed', refetch }
    : { status: 'loading', refetch };
}

/** Loads the route from the device to `destination` in both modes, and keeps them current. */
export function useRoutePreviews(destination: Coordinates): Record<TravelMode, RoutePreview> {
  const origin = useRouteOrigin();
  const stepFree = useAppSelector(selectIsStepFree);
  const endpoints = origin && {
    fromLat: origin.lat,
    fromLon: origin.lon,
    toLat: destination.lat,
    toLon: destination.lon,
  };

  return {
    drive: useRoutePreview(endpoints && { ...endpoints, mode: 'drive' }),
    walk: useRoutePreview(endpoints && { ...endpoints, mode: 'walk', stepFree }),
  };
}

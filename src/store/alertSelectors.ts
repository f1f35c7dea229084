import { createSelector } from '@reduxjs/toolkit';

import { resolveAlertCheck, type AlertCheck, type WatchedLocation } from '../domain/alertCheck';
import { isInsideAlertCoverage } from '../domain/alertCoverage';
import type { Coordinates } from '../domain/coordinates';
import { roundCoordinates } from '../domain/viewport';
import type { RootState } from './rootReducer';
import { readSnapshot, selectAlertCache } from './slices/alertCacheSlice';
import { selectIsOnline } from './slices/deviceSlice';
import { selectDevicePosition } from './slices/locationSlice';
import { selectLastSearchedPlace } from './slices/mapSlice';
import { selectSavedPlaces } from './slices/savedPlacesSlice';

export const DEVICE_LOCATION_ID = 'device';
export const SEARCHED_LOCATION_ID = 'searched';

/** About 100 m, so that GPS noise causes no request and the server learns no more. */
const ROUNDING_STEPS_PER_DEGREE = 1000;

function createWatchedLocation(
  id: string,
  label: string | null,
  position: Coordinates,
): WatchedLocation {
  const coordinates = roundCoordinates(position, ROUNDING_STEPS_PER_DEGREE);
  return { id, label, coordinates, isCovered: isInsideAlertCoverage(coordinates) };
}

function createDegreesSelector(axis: keyof Coordinates): (state: RootState) => number | null {
  return state => {
    const position = selectDevicePosition(state);
    return position && roundCoordinates(position, ROUNDING_STEPS_PER_DEGREE)[axis];
  };
}

export const selectWatchedDeviceLocation = createSelector(
  [createDegreesSelector('lat'), createDegreesSelector('lon')],
  (lat, lon) =>
    lat === null || lon === null
      ? null
      : createWatchedLocation(DEVICE_LOCATION_ID, null, { lat, lon }),
);

export const selectWatchedPlaces = createSelector([selectSavedPlaces], places =>
  places.map(place => createWatchedLocation(place.id, place.label, place)),
);

/** The device position or, while it is unknown, the place that the map shows instead. */
export const selectPrimaryLocation = createSelector(
  [selectWatchedDeviceLocation, selectLastSearchedPlace],
  (device, place) =>
    device ?? (place && createWatchedLocation(SEARCHED_LOCATION_ID, place.label, place)),
);

/** The primary location, if there is one, then the saved places. */
export const selectWatchedLocations = createSelector(
  [selectPrimaryLocation, selectWatchedPlaces],
  (primary, places) => (primary ? [primary, ...places] : places),
);

/** One check for each watched location, in the same order. `now` is in epoch milliseconds. */
export const selectAlertChecks = createSelector(
  [
    selectWatchedLocations,
    selectAlertCache,
    selectIsOnline,
    (_state: RootState, now: number) => now,
  ],
  (locations, cache, isOnline, now): AlertCheck[] =>
    locations.map(location => {
      const isReachable = isOnline && !(location.id in cache.errorsByLocationId);
      return resolveAlertCheck(location, readSnapshot(cache, location.id), { isReachable, now });
    }),
);

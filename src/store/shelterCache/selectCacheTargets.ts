import { createSelector } from '@reduxjs/toolkit';

import type { Coordinates } from '../../domain/coordinates';
import { roundCoordinates } from '../../domain/viewport';
import { selectDevicePosition } from '../slices/locationSlice';
import { selectLastSearchedPlace } from '../slices/mapSlice';
import { selectSavedPlaces } from '../slices/savedPlacesSlice';
import type { Circle } from '../slices/shelterCacheSlice';

const HOME_RADIUS_METERS = 100_000;
const PLACE_RADIUS_METERS = 25_000;

/** Centres snap to a grid, so that a short trip needs no new download. */
const GRID_STEPS_PER_DEGREE = 20;
const MAX_SNAP_DISTANCE_METERS = 4000;

/** The area around the device or, without a position, around the last searched place. */
export const HOME_AREA_KEY = 'home';

function createCircle(point: Coordinates, radiusMeters: number): Circle {
  return {
    center: roundCoordinates(point, GRID_STEPS_PER_DEGREE),
    radiusMeters: radiusMeters + MAX_SNAP_DISTANCE_METERS,
  };
}

/** Selects the circles to keep offline, by area key, most important first. */
export const selectCacheTargets = createSelector(
  [selectDevicePosition, selectLastSearchedPlace, selectSavedPlaces],
  (position, searchedPlace, savedPlaces) => {
    const targets: Record<string, Circle> = {};
    const home = position ?? searchedPlace;
    if (home) {
      targets[HOME_AREA_KEY] = createCircle(home, HOME_RADIUS_METERS);
    }
    if (position && searchedPlace) {
      targets.search = createCircle(searchedPlace, PLACE_RADIUS_METERS);
    }
    for (const place of savedPlaces) {
      targets[`place:${place.id}`] = createCircle(place, PLACE_RADIUS_METERS);
    }
    return targets;
  },
);

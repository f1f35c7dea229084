import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { isApiError } from '../../api/apiError';
import { generatedApi, type Shelter, type ShelterSummary } from '../../api/generated/api';
import { getDistanceMeters, type Coordinates } from '../../domain/coordinates';
import { sheltersChanged } from '../realtimeActions';

/** The server rounds distances, so a shelter this close to a result's edge may lie outside it. */
const EDGE_TOLERANCE_METERS = 2;

export interface Circle {
  center: Coordinates;
  radiusMeters: number;
}

/** A circle whose shelters are kept for offline use. */
export interface CachedArea extends Circle {
  /** Epoch milliseconds. */
  syncedAt: number;
}

export interface ShelterCacheContent {
  areasByKey: Record<string, CachedArea>;
  sheltersById: Record<string, Shelter>;
}

interface ShelterCacheState extends ShelterCacheContent {
  isRestored: boolean;
  /** Increases whenever the server reports a change. */
  changeCount: number;
}

const initialState: ShelterCacheState = {
  areasByKey: {},
  sheltersById: {},
  isRestored: false,
  changeCount: 0,
};

export function isInCircle(point: Coordinates, { center, radiusMeters }: Circle): boolean {
  return getDistanceMeters(center, point) <= radiusMeters;
}

/** Reads the undrafted records, because creating an Immer draft for each of thousands is slow. */
function evictShelters(state: ShelterCacheState, shouldEvict: (shelter: Shelter) => boolean): void {
  for (const shelter of Object.values(original(state)?.sheltersById ?? {})) {
    if (shouldEvict(shelter)) {
      delete state.sheltersById[shelter.id];
    }
  }
}

/** `listed` is everything public in `circle`, so any other shelter there is hidden, moved or deleted. */
function evictUnlisted(state: ShelterCacheState, circle: Circle, listed: { id: string }[]): void {
  const listedIds = new Set(listed.map(shelter => shelter.id));
  const innerCircle = { ...circle, radiusMeters: circle.radiusMeters - EDGE_TOLERANCE_METERS };
  evictShelters(state, shelter => !listedIds.has(shelter.id) && isInCircle(shelter, innerCircle));
}

function updateStatus(cached: Shelter, summary: ShelterSummary): void {
  cached.status = summary.status;
  cached.disputed = summary.disputed;
  cached.occupancy = summary.occupancy;
  cached.operatingStatus = summary.operatingStatus;
  cached.operatingStatusConfirmedAt = summary.operatingStatusConfirmedAt;
}

const { getShelter, listNearestShelters } = generatedApi.endpoints;

export const shelterCacheSlice = createSlice({
  name: 'shelterCache',
  initialState,
  reducers: {
    shelterCacheRestored: (state, action: PayloadAction<ShelterCacheContent>) => ({
      ...state,
      ...action.payload,
      isRestored: true,
    }),
    /** `shelters` is everything public in `circle`. */
    sheltersDownloaded(state, action: PayloadAction<{ circle: Circle; shelters: Shelter[] }>) {
      const { circle, shelters } = action.payload;
      evictUnlisted(state, circle, shelters);
      for (const shelter of shelters) {
        state.sheltersById[shelter.id] = shelter;
      }
    },
    areaSynced(state, action: PayloadAction<{ key: string; area: CachedArea }>) {
      state.areasByKey[action.payload.key] = action.payload.area;
    },
    /** Keeps only the areas with the given keys and the shelters inside them. */
    shelterCachePruned(state, action: PayloadAction<string[]>) {
      const entries = Object.entries(original(state)?.areasByKey ?? {});
      const keptAreas = entries.filter(([key]) => action.payload.includes(key));
      if (keptAreas.length < entries.length) {
        state.areasByKey = Object.fromEntries(keptAreas);
      }
      evictShelters(state, shelter => !keptAreas.some(([, area]) => isInCircle(shelter, area)));
    },
  },
  extraReducers: builder => {
    builder
      .addCase(sheltersChanged, state => {
        state.changeCount += 1;
      })
      .addMatcher(listNearestShelters.matchFulfilled, (state, { payload, meta }) => {
        const { lat, lon, ...otherArgs } = meta.arg.originalArgs;
        if (Object.values(otherArgs).every(value => value === undefined)) {
          const lastDistanceMeters = payload.items.at(-1)?.distanceMeters ?? 0;
          const radiusMeters = payload.nextCursor ? lastDistanceMeters : payload.radiusKm * 1000;
          evictUnlisted(state, { center: { lat, lon }, radiusMeters }, payload.items);
        }
        for (const summary of payload.items) {
          const cached = state.sheltersById[summary.id];
          if (cached) {
            updateStatus(cached, summary);
          }
        }
      })
      .addMatcher(getShelter.matchFulfilled, (state, { payload: shelter, meta }) => {
        // The ids differ after a merge, which deletes the requested shelter.
        const requestedId = meta.arg.originalArgs.id;
        if (requestedId !== shelter.id) {
          delete state.sheltersById[requestedId];
        }
        if (shelter.status === 'hidden') {
          delete state.sheltersById[shelter.id];
        } else if (Object.values(state.areasByKey).some(area => isInCircle(shelter, area))) {
          state.sheltersById[shelter.id] = shelter;
        }
      })
      .addMatcher(getShelter.matchRejected, (state, { payload: error, meta }) => {
        if (isApiError(error) && error.code === 'shelter_not_found') {
          delete state.sheltersById[meta.arg.originalArgs.id];
        }
      });
  },
  selectors: {
    selectIsShelterCacheRestored: state => state.isRestored,
    selectShelterChangeCount: state => state.changeCount,
    selectCachedAreas: state => state.areasByKey,
    selectCachedSheltersById: state => state.sheltersById,
    selectCachedShelters: createSelector(
      (state: ShelterCacheState) => state.sheltersById,
      sheltersById => Object.values(sheltersById),
    ),
  },
});

export const { shelterCacheRestored, sheltersDownloaded, areaSynced, shelterCachePruned } =
  shelterCacheSlice.actions;
export const {
  selectIsShelterCacheRestored,
  selectShelterChangeCount,
  selectCachedAreas,
  selectCachedSheltersById,
  selectCachedShelters,
} = shelterCacheSlice.selectors;

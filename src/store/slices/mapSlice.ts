import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { coordinatesSchema, type Coordinates } from '../../domain/coordinates';
import { EMPTY_FILTER, type ShelterFilter } from '../../domain/shelterFilter';

export const MAP_STYLE_PREFERENCES = ['auto', 'light', 'dark', 'satellite'] as const;

/** The filter is not stored: a forgotten one would hide shelters in the next emergency. */
export const storedMapSchema = z.object({
  stylePreference: z.enum(MAP_STYLE_PREFERENCES),
  lastSearchedPlace: coordinatesSchema.extend({ label: z.string() }).nullable(),
});

export type MapStylePreference = (typeof MAP_STYLE_PREFERENCES)[number];

export interface Place extends Coordinates {
  label: string;
}

interface MapState extends z.infer<typeof storedMapSchema> {
  /** Replaces the device position as the origin of the list. A map area has no label. */
  searchOrigin: (Coordinates & { label?: string }) | null;
  filter: ShelterFilter;
}

const initialState: MapState = {
  stylePreference: 'auto',
  lastSearchedPlace: null,
  searchOrigin: null,
  filter: EMPTY_FILTER,
};

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    mapStyleChosen(state, action: PayloadAction<MapStylePreference>) {
      state.stylePreference = action.payload;
    },
    placeSearched(state, { payload: { label, lat, lon } }: PayloadAction<Place>) {
      state.lastSearchedPlace = { label, lat, lon };
      state.searchOrigin = { label, lat, lon };
    },
    areaSearched(state, { payload: { lat, lon } }: PayloadAction<Coordinates>) {
      state.searchOrigin = { lat, lon };
    },
    searchCleared(state) {
      state.searchOrigin = null;
    },
    filterChanged(state, action: PayloadAction<Partial<ShelterFilter>>) {
      Object.assign(state.filter, action.payload);
    },
  },
  selectors: {
    selectMapStylePreference: state => state.stylePreference,
    selectLastSearchedPlace: state => state.lastSearchedPlace,
    selectSearchOrigin: state => state.searchOrigin,
    selectShelterFilter: state => state.filter,
  },
});

export const { mapStyleChosen, placeSearched, areaSearched, searchCleared, filterChanged } =
  mapSlice.actions;
export const {
  selectMapStylePreference,
  selectLastSearchedPlace,
  selectSearchOrigin,
  selectShelterFilter,
} = mapSlice.selectors;

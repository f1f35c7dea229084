import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { coordinatesSchema } from '../../domain/coordinates';
import { MAX_SAVED_PLACE_COUNT, type SavedPlace } from '../../domain/savedPlace';
import { createValidItemsSchema } from '../partialParsing';

export const savedPlacesSchema = z.object({
  places: createValidItemsSchema(
    coordinatesSchema.extend({
      id: z.string(),
      label: z.string(),
      description: z.string().nullable(),
    }),
  ),
});

const initialState: { places: SavedPlace[] } = { places: [] };

export const savedPlacesSlice = createSlice({
  name: 'savedPlaces',
  initialState,
  reducers: {
    /** Replaces the place that has the same id, or appends it unless the list is full. */
    placeSaved(state, { payload: place }: PayloadAction<SavedPlace>) {
      const index = state.places.findIndex(({ id }) => id === place.id);
      if (index >= 0) {
        state.places[index] = place;
      } else if (state.places.length < MAX_SAVED_PLACE_COUNT) {
        state.places.push(place);
      }
    },
    placeRemoved(state, { payload: placeId }: PayloadAction<string>) {
      state.places = state.places.filter(({ id }) => id !== placeId);
    },
  },
  selectors: {
    selectSavedPlaces: state => state.places,
  },
});

export const { placeSaved, placeRemoved } = savedPlacesSlice.actions;
export const { selectSavedPlaces } = savedPlacesSlice.selectors;

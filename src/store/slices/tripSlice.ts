import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { coordinatesSchema } from '../../domain/coordinates';
import type { Destination } from '../../domain/destination';

export const tripSchema = z.object({
  destination: coordinatesSchema
    .extend({
      shelterId: z.string(),
      name: z.string(),
      chosenAt: z.number(),
      knownEventIds: z.array(z.string()),
    })
    .nullable(),
});

const initialState: { destination: Destination | null } = { destination: null };

export const tripSlice = createSlice({
  name: 'trip',
  initialState,
  reducers: {
    tripStarted(state, action: PayloadAction<Destination>) {
      state.destination = action.payload;
    },
    tripEnded: () => initialState,
  },
  selectors: {
    selectDestination: state => state.destination,
  },
});

export const { tripStarted, tripEnded } = tripSlice.actions;
export const { selectDestination } = tripSlice.selectors;

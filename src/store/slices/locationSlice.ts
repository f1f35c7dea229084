import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { coordinatesSchema, type Coordinates } from '../../domain/coordinates';

export const storedLocationSchema = z.object({ position: coordinatesSchema.nullable() });

/** `unavailable` means that the permission is granted but no fix arrived. */
export type LocationStatus = 'locating' | 'available' | 'unavailable' | 'denied' | 'blocked';

interface LocationState {
  status: LocationStatus;
  /** The latest fix. It may come from an earlier launch unless `status` is `available`. */
  position: Coordinates | null;
}

const initialState: LocationState = { status: 'locating', position: null };

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    locatingStarted(state) {
      if (state.status !== 'available') {
        state.status = 'locating';
      }
    },
    positionReceived(state, action: PayloadAction<Coordinates>) {
      const { lat, lon } = action.payload;
      state.status = 'available';
      if (state.position?.lat !== lat || state.position.lon !== lon) {
        state.position = { lat, lon };
      }
    },
    positionFailed(state) {
      state.status = 'unavailable';
    },
    locationPermissionRefused(state, action: PayloadAction<'denied' | 'blocked'>) {
      state.status = action.payload;
      state.position = null;
    },
  },
  selectors: {
    selectLocationStatus: state => state.status,
    selectDevicePosition: state => state.position,
  },
});

export const { locatingStarted, positionReceived, positionFailed, locationPermissionRefused } =
  locationSlice.actions;
export const { selectLocationStatus, selectDevicePosition } = locationSlice.selectors;

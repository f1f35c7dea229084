import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { NAVIGATION_APP_IDS, TRAVEL_MODES } from '../../domain/navigationApps';

export const routePreferencesSchema = z.object({
  mode: z.enum(TRAVEL_MODES),
  isStepFree: z.boolean(),
  lastUsedAppId: z.enum(NAVIGATION_APP_IDS).nullable(),
});

type RoutePreferences = z.infer<typeof routePreferencesSchema>;

const initialState: RoutePreferences = { mode: 'drive', isStepFree: false, lastUsedAppId: null };

export const routePreferencesSlice = createSlice({
  name: 'routePreferences',
  initialState,
  reducers: {
    routePreferencesChanged(state, action: PayloadAction<Partial<RoutePreferences>>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectTravelMode: state => state.mode,
    selectIsStepFree: state => state.isStepFree,
    selectLastUsedAppId: state => state.lastUsedAppId,
  },
});

export const { routePreferencesChanged } = routePreferencesSlice.actions;
export const { selectTravelMode, selectIsStepFree, selectLastUsedAppId } =
  routePreferencesSlice.selectors;

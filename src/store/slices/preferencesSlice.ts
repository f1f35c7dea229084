import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { LANGUAGES } from '../../domain/language';
import { DISTANCE_UNITS } from '../../domain/units';

export const preferencesSchema = z.object({
  themeMode: z.enum(['system', 'light', 'dark']),
  distanceUnit: z.enum(['system', ...DISTANCE_UNITS]),
  language: z.enum(['system', ...LANGUAGES]),
});

export type Preferences = z.infer<typeof preferencesSchema>;

const initialState: Preferences = {
  themeMode: 'system',
  distanceUnit: 'system',
  language: 'system',
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(state, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectThemeMode: state => state.themeMode,
    selectDistanceUnitPreference: state => state.distanceUnit,
    selectLanguagePreference: state => state.language,
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectThemeMode, selectDistanceUnitPreference, selectLanguagePreference } =
  preferencesSlice.selectors;

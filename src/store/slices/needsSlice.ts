import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { NEEDS, type Need } from '../../domain/needs';
import { toggleValue } from '../../domain/shelterFilter';

export const needsSchema = z.object({ selected: z.array(z.enum(NEEDS)) });

const initialState: { selected: Need[] } = { selected: [] };

/** The user's needs. They are used on the device only. */
export const needsSlice = createSlice({
  name: 'needs',
  initialState,
  reducers: {
    needToggled(state, { payload: need }: PayloadAction<Need>) {
      state.selected = toggleValue(state.selected, need);
    },
  },
  selectors: {
    selectNeeds: state => state.selected,
  },
});

export const { needToggled } = needsSlice.actions;
export const { selectNeeds } = needsSlice.selectors;

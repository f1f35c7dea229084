import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import {
  ESSENTIAL_ITEM_IDS,
  type ChecklistItem,
  type EssentialItemId,
  type GoBag,
} from '../../domain/goBag';
import { createValidItemsSchema } from '../partialParsing';

export const goBagSchema = z.object({
  packedEssentialIds: createValidItemsSchema(z.enum(ESSENTIAL_ITEM_IDS)),
  customItems: createValidItemsSchema(
    z.object({ id: z.string(), label: z.string(), done: z.boolean() }),
  ),
});

const initialState: GoBag = { packedEssentialIds: [], customItems: [] };

export const goBagSlice = createSlice({
  name: 'goBag',
  initialState,
  reducers: {
    essentialItemToggled(state, { payload: itemId }: PayloadAction<EssentialItemId>) {
      state.packedEssentialIds = state.packedEssentialIds.includes(itemId)
        ? state.packedEssentialIds.filter(id => id !== itemId)
        : [...state.packedEssentialIds, itemId];
    },
    customItemAdded: {
      prepare: (label: string) => ({ payload: { id: createUuid(), label, done: false } }),
      reducer(state, action: PayloadAction<ChecklistItem>) {
        state.customItems.push(action.payload);
      },
    },
    customItemToggled(state, { payload: itemId }: PayloadAction<string>) {
      const item = state.customItems.find(({ id }) => id === itemId);
      if (item) {
        item.done = !item.done;
      }
    },
    customItemRemoved(state, { payload: itemId }: PayloadAction<string>) {
      state.customItems = state.customItems.filter(({ id }) => id !== itemId);
    },
  },
  selectors: {
    selectGoBag: state => state,
  },
});

export const { essentialItemToggled, customItemAdded, customItemToggled, customItemRemoved } =
  goBagSlice.actions;
export const { selectGoBag } = goBagSlice.selectors;

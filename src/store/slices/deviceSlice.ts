import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { storageWriteFailed } from '../persistence';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOnline: true, isForeground: true, hasStorageFailure: false },
  reducers: {
    networkStatusChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    foregroundStatusChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(storageWriteFailed, state => {
      state.hasStorageFailure = true;
    });
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectIsForeground: state => state.isForeground,
    selectHasStorageFailure: state => state.hasStorageFailure,
  },
});

export const { networkStatusChanged, foregroundStatusChanged } = deviceSlice.actions;
export const { selectIsOnline, selectIsForeground, selectHasStorageFailure } =
  deviceSlice.selectors;

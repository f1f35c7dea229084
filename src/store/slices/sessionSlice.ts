import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  token: string | null;
}

const initialState: SessionState = { token: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state, action: PayloadAction<string>) {
      state.token = action.payload;
    },
    sessionRejected: () => initialState,
  },
  selectors: {
    selectSessionToken: state => state.token,
  },
});

export const { sessionStarted, sessionRejected } = sessionSlice.actions;
export const { selectSessionToken } = sessionSlice.selectors;

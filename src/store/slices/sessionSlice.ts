import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { Account, Session } from '../../api/generated/api';

const sessionSchema = z.object({
  token: z.string(),
  user: z.object({
    id: z.string(),
    displayName: z.string(),
    role: z.enum(['user', 'moderator']),
    isSuspended: z.boolean(),
  }),
});

export const storedSessionSchema = z.object({ current: sessionSchema.nullable() });

export interface SessionState {
  /** Null for a visitor. */
  current: Session | null;
  /** True from the request for the Sign In screen until it is closed. */
  isSignInOpen: boolean;
}

const initialState: SessionState = { current: null, isSignInOpen: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state, action: PayloadAction<Session>) {
      state.current = action.payload;
    },
    /** The user signed out or deleted the account, or the server rejected the token. */
    sessionEnded(state) {
      state.current = null;
    },
    accountReceived(state, action: PayloadAction<Account>) {
      if (state.current?.user.id === action.payload.id) {
        Object.assign(state.current.user, action.payload);
      }
    },
    signInOpened(state) {
      state.isSignInOpen = true;
    },
    signInClosed(state) {
      state.isSignInOpen = false;
    },
  },
  selectors: {
    selectSessionToken: state => state.current?.token ?? null,
    selectCurrentUser: state => state.current?.user ?? null,
    selectIsSignInOpen: state => state.isSignInOpen,
  },
});

export const { sessionStarted, sessionEnded, accountReceived, signInOpened, signInClosed } =
  sessionSlice.actions;
export const { selectSessionToken, selectCurrentUser, selectIsSignInOpen } = sessionSlice.selectors;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { User } from '../types/api.generated';

const MAX_RECENT_AIRPORTS = 6;

interface SessionState {
  user: User | null;
  /** IATA codes, most recent first. */
  recentAirports: string[];
}

const initialState: SessionState = { user: null, recentAirports: [] };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, { payload: user }: PayloadAction<User>) {
      state.user = user;
    },
    userUpdated(state, { payload: user }: PayloadAction<User>) {
      // A response can arrive after its user has signed out.
      if (state.user?.id === user.id) {
        state.user = copyWithStructuralSharing(state.user, user);
      }
    },
    airportUsed(state, { payload: iata }: PayloadAction<string>) {
      state.recentAirports = [
        ...new Set([iata, ...state.recentAirports]),
      ].slice(0, MAX_RECENT_AIRPORTS);
    },
    sessionEnded: () => initialState,
  },
});

export const { signedIn, userUpdated, airportUsed, sessionEnded } =
  sessionSlice.actions;

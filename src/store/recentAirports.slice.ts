import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { allDraftsDiscarded } from './drafts.slice';
import { signedIn } from './session.slice';

const MAX_RECENT_AIRPORTS = 5;

interface RecentAirportsState {
  ownerId: string | null;
  /** Most recently chosen first. */
  codes: string[];
}

const initialState: RecentAirportsState = { ownerId: null, codes: [] };

export const recentAirportsSlice = createSlice({
  name: 'recentAirports',
  initialState,
  reducers: {
    airportChosen(state, { payload: code }: PayloadAction<string>) {
      state.codes = [...new Set([code, ...state.codes])].slice(
        0,
        MAX_RECENT_AIRPORTS,
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(allDraftsDiscarded, () => initialState)
      .addCase(signedIn, (state, { payload: user }) =>
        state.ownerId === user.id ? state : { ownerId: user.id, codes: [] },
      ),
});

export const { airportChosen } = recentAirportsSlice.actions;

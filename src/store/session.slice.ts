import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { User } from '../types/api.generated';

interface SessionState {
  user: User | null;
}

const initialState: SessionState = { user: null };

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
    sessionEnded: () => initialState,
  },
});

export const { signedIn, userUpdated, sessionEnded } = sessionSlice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface AppLinkState {
  /** A `safarsouq://` URL that waits for a signed-in user. */
  pendingUrl: string | null;
}

const initialState: AppLinkState = { pendingUrl: null };

export const appLinkSlice = createSlice({
  name: 'appLink',
  initialState,
  reducers: {
    appLinkReceived(state, { payload: url }: PayloadAction<string>) {
      state.pendingUrl = url;
    },
    appLinkHandled: () => initialState,
  },
});

export const { appLinkReceived, appLinkHandled } = appLinkSlice.actions;

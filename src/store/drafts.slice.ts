import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedIn } from './session.slice';

const MAX_DRAFTS = 50;

interface Draft {
  key: string;
  values: unknown;
}

/** Drafts survive an expired session, so they record their owner. */
interface DraftsState {
  ownerId: string | null;
  /** Most recently saved first. */
  items: Draft[];
}

const initialState: DraftsState = { ownerId: null, items: [] };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftSaved(state, { payload: draft }: PayloadAction<Draft>) {
      const otherDrafts = state.items.filter(({ key }) => key !== draft.key);
      state.items = [draft, ...otherDrafts].slice(0, MAX_DRAFTS);
    },
    draftDiscarded(state, { payload: key }: PayloadAction<string>) {
      state.items = state.items.filter(draft => draft.key !== key);
    },
    allDraftsDiscarded: () => initialState,
  },
  extraReducers: builder =>
    builder.addCase(signedIn, (state, { payload: user }) =>
      state.ownerId === user.id ? state : { ownerId: user.id, items: [] },
    ),
});

export const { draftSaved, draftDiscarded, allDraftsDiscarded } =
  draftsSlice.actions;

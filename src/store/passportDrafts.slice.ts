import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PassportValues } from '../libs/passports';
import { sessionEnded } from './session.slice';

/** Each trip request's passport forms, by traveller index. */
type PassportDraftsState = Record<string, PassportValues[]>;

interface PassportDraft {
  requestId: string;
  travellerIndex: number;
  values: PassportValues;
}

const initialState: PassportDraftsState = {};

/** Keeps the forms while the traveller chooses another offer. Never persist this slice. */
export const passportDraftsSlice = createSlice({
  name: 'passportDrafts',
  initialState,
  reducers: {
    passportDraftSaved(state, { payload }: PayloadAction<PassportDraft>) {
      const drafts = state[payload.requestId] ?? [];
      drafts[payload.travellerIndex] = { ...payload.values };
      state[payload.requestId] = drafts;
    },
    passportDraftsDiscarded(
      state,
      { payload: requestId }: PayloadAction<string>,
    ) {
      delete state[requestId];
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const { passportDraftSaved, passportDraftsDiscarded } =
  passportDraftsSlice.actions;

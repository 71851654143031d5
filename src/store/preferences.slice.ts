import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Locale } from '../libs/i18n';
import type { Appearance } from '../libs/theme';

/** Settings of the device, which survive sign-out. */
interface PreferencesState {
  /** `null` until the user chooses a language. */
  locale: Locale | null;
  appearance: Appearance;
  hasSeenSlides: boolean;
}

const initialState: PreferencesState = {
  locale: null,
  appearance: 'system',
  hasSeenSlides: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    localeChanged(state, { payload: locale }: PayloadAction<Locale>) {
      state.locale = locale;
    },
    appearanceChanged(state, { payload }: PayloadAction<Appearance>) {
      state.appearance = payload;
    },
    slidesSeen(state) {
      state.hasSeenSlides = true;
    },
  },
});

export const { localeChanged, appearanceChanged, slidesSeen } =
  preferencesSlice.actions;

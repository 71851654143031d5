import { isRtlLocale, type Locale } from '../libs/i18n';
import type { User } from '../types/api.generated';
import { api } from './api/api';
import { allDraftsDiscarded } from './drafts.slice';
import { localeChanged } from './preferences.slice';
import { sessionEnded, signedIn } from './session.slice';
import type { AppThunk } from './store';

/** Reconciles the stored user with the keystore. With both present it needs no network. */
export function restoreSession(): AppThunk {
  return async (dispatch, getState, { tokenStore, httpClient }) => {
    const tokens = await tokenStore.getTokens();
    const { user } = getState().session;
    if (!tokens) {
      // This also completes a sign-out that an exit or a failure interrupted.
      await dispatch(endSession());
    } else if (!user) {
      // The iOS keychain outlives a reinstall. On failure the user signs in again.
      await httpClient
        .sendRequest<User>({ url: '/me' })
        .then(
          currentUser => dispatch(signedIn(currentUser)),
          tokenStore.clearTokens,
        );
    }
  };
}

/** Removes the user, the cache and downloaded files. Drafts stay for the next sign-in. */
export function endSession(): AppThunk {
  return async (dispatch, _getState, { dependencies }) => {
    dispatch(sessionEnded());
    dispatch(api.util.resetApiState());
    await dependencies.fileCache.clear().catch(() => {}); // `restoreSession` retries.
  };
}

export function signOut(): AppThunk {
  return async (dispatch, _getState, { tokenStore, httpClient }) => {
    const tokens = await tokenStore.getTokens();
    await tokenStore.clearTokens();
    dispatch(allDraftsDiscarded());
    await dispatch(endSession());
    await httpClient
      .sendRequest({
        url: '/auth/logout',
        method: 'POST',
        data: { refreshToken: tokens?.refreshToken },
      })
      .catch(() => {}); // Signing out works offline; the discarded token expires unused.
  };
}

/** Restarts the app, because native views read the layout direction once. */
export function changeLocale(locale: Locale): AppThunk {
  return async (dispatch, _getState, { dependencies, flushStorage }) => {
    dispatch(localeChanged(locale));
    await flushStorage();
    dependencies.layoutDirection.setDirection(
      isRtlLocale(locale) ? 'rtl' : 'ltr',
    );
    dependencies.restartApp();
  };
}

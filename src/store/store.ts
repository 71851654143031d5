import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import type { AppDependencies } from '../services/dependencies';
import { createHttpClient } from '../services/http.service';
import { createRealtimeClient } from '../services/realtime.service';
import { createTokenStore } from '../services/token.service';
import { api } from './api/api';
import { appLinkSlice } from './appLink.slice';
import {
  clockOffsetMeasured,
  connectionSlice,
  socketStatusChanged,
} from './connection.slice';
import { draftsSlice } from './drafts.slice';
import { outboxSlice } from './outbox.slice';
import { passportDraftsSlice } from './passportDrafts.slice';
import { persistSlice, queryPersistence } from './persistence';
import { preferencesSlice } from './preferences.slice';
import { recentAirportsSlice } from './recentAirports.slice';
import type { StoreServices } from './services';
import { sessionSlice } from './session.slice';
import { endSession, restoreSession } from './session.thunks';

export interface RootState {
  api: ReturnType<typeof api.reducer>;
  appLink: ReturnType<typeof appLinkSlice.reducer>;
  connection: ReturnType<typeof connectionSlice.reducer>;
  drafts: ReturnType<typeof draftsSlice.reducer>;
  outbox: ReturnType<typeof outboxSlice.reducer>;
  passportDrafts: ReturnType<typeof passportDraftsSlice.reducer>;
  preferences: ReturnType<typeof preferencesSlice.reducer>;
  recentAirports: ReturnType<typeof recentAirportsSlice.reducer>;
  session: ReturnType<typeof sessionSlice.reducer>;
}

export type AppDispatch = ThunkDispatch<
  RootState,
  StoreServices,
  UnknownAction
>;
export type AppThunk = ThunkAction<
  Promise<void>,
  RootState,
  StoreServices,
  UnknownAction
>;

export interface LoadedStore {
  store: Store<RootState> & { dispatch: AppDispatch };
  services: StoreServices;
}

/** Resolves once the persisted state and the session are restored. */
export async function loadStore(
  dependencies: AppDependencies,
): Promise<LoadedStore> {
  const { config, secureStore, storage } = dependencies;
  const tokenStore = createTokenStore(secureStore);
  const httpClient = createHttpClient({
    baseUrl: config.apiUrl,
    tokenStore,
    onSessionExpired: () => store.dispatch(endSession()),
    onServerTime: serverTimeMs =>
      store.dispatch(clockOffsetMeasured(serverTimeMs - Date.now())),
  });
  const realtimeClient = createRealtimeClient({
    url: `${config.apiUrl.replace(/^http/, 'ws')}/ws`,
    tokenSource: httpClient,
    onStatusChange: status => store.dispatch(socketStatusChanged(status)),
  });
  const services: StoreServices = {
    dependencies,
    tokenStore,
    httpClient,
    realtimeClient,
    flushStorage: () => persistor.flush(),
  };

  const reducer = {
    api: persistSlice(api, storage, queryPersistence),
    appLink: appLinkSlice.reducer,
    connection: persistSlice(connectionSlice, storage, {
      whitelist: ['clockOffsetMs'],
    }),
    drafts: persistSlice(draftsSlice, storage),
    outbox: persistSlice(outboxSlice, storage, { whitelist: ['messages'] }),
    passportDrafts: passportDraftsSlice.reducer,
    preferences: persistSlice(preferencesSlice, storage),
    recentAirports: persistSlice(recentAirportsSlice, storage),
    session: persistSlice(sessionSlice, storage),
  };
  const store: LoadedStore['store'] = configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // redux-persist's actions and upload arguments hold callbacks.
        serializableCheck: false,
        // Immer freezes the state, and this check walks the whole cache on each action.
        immutableCheck: false,
      }).concat(api.middleware),
  });

  const persistor = persistStore(store);
  await new Promise<void>(resolve =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  );
  await store.dispatch(restoreSession());
  return { store, services };
}

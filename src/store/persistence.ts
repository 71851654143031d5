import type { Reducer } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import {
  createTransform,
  persistReducer,
  type PersistConfig,
} from 'redux-persist';
import type { KeyValueStorage } from '../services/storage.service';
import type { api } from './api/api';

/** Raise this, and add a `migrate` step, when the shape of a stored slice changes. */
const STORAGE_VERSION = 1;
const MAX_PERSISTED_QUERIES = 80;
const QUERY_WRITE_INTERVAL_MS = 250;

/** The queries that open offline. Passports and reviewers' data are never stored. */
const PERSISTED_ENDPOINTS = new Set([
  'getAgencyOffer',
  'getAgencyProfile',
  'getBooking',
  'getMarketItem',
  'getTripRequest',
  'getUnreadCounts',
  'listAgencyOffers',
  'listBookings',
  'listMarketItems',
  'listMessages',
  'listNotifications',
  'listPools',
  'listTripRequestOffers',
  'listTripRequests',
]);

type Queries = ReturnType<typeof api.reducer>['queries'];

/**
 * Keeps the most recent allow-listed queries that have data. Each is stored as
 * fulfilled, because a query restored as pending would never fetch again.
 */
function selectPersistedQueries(queries: Queries): object {
  const entries = Object.entries(queries)
    .filter(
      ([, query]) =>
        query?.data !== undefined &&
        PERSISTED_ENDPOINTS.has(query.endpointName),
    )
    .sort(
      ([, first], [, second]) =>
        (second?.fulfilledTimeStamp ?? 0) - (first?.fulfilledTimeStamp ?? 0),
    )
    .slice(0, MAX_PERSISTED_QUERIES)
    .map(([cacheKey, query]) => [
      cacheKey,
      { ...query, status: QueryStatus.fulfilled, error: undefined },
    ]);
  return Object.fromEntries(entries);
}

export const queryPersistence = {
  whitelist: ['queries'],
  throttle: QUERY_WRITE_INTERVAL_MS,
  transforms: [
    createTransform(selectPersistedQueries, null, { whitelist: ['queries'] }),
  ],
};

/** Each slice has its own storage key, so that typing a draft doesn't rewrite the cache. */
export function persistSlice<State>(
  slice: { reducerPath: string; reducer: Reducer<State> },
  storage: KeyValueStorage,
  options?: Partial<PersistConfig<State>>,
): Reducer<State> {
  const config = {
    key: slice.reducerPath,
    version: STORAGE_VERSION,
    storage,
    // With a timeout, a slow read would overwrite the stored state with the initial one.
    timeout: 0,
    ...options,
  };
  return persistReducer(config, slice.reducer) as unknown as Reducer<State>;
}

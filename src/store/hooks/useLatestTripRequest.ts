import type { TripRequest } from '../../types/api.generated';
import { useListTripRequestsInfiniteQuery } from '../api/tripRequests.api';

/** Returns `undefined` while loading, and for a traveller who has never posted. */
export function useLatestTripRequest(): TripRequest | undefined {
  return useListTripRequestsInfiniteQuery({ limit: 1 }).data?.pages[0]
    ?.items[0];
}

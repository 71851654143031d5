import type { Offer, TripRequest } from '../../types/api.generated';
import {
  useGetTripRequestQuery,
  useListTripRequestOffersQuery,
} from '../api/tripRequests.api';
import type { QueryResult } from '../api/queryResult';
import { useLiveRefetch } from './useRealtime';

export interface TripRequestWithOffers {
  tripRequest: TripRequest;
  offers: Offer[];
}

/** A trip request and its offers as one query, refetched on the events of the request and its pool. */
export function useLiveTripRequest(
  requestId: string,
): QueryResult<TripRequestWithOffers> {
  const requestQuery = useGetTripRequestQuery(requestId);
  const offersQuery = useListTripRequestOffersQuery(requestId);
  const tripRequest = requestQuery.currentData;
  const offers = offersQuery.currentData;

  const poolRoom = tripRequest?.poolId
    ? (`pool:${tripRequest.poolId}` as const)
    : undefined;
  useLiveRefetch(offersQuery, `request:${requestId}`);
  useLiveRefetch(requestQuery, `request:${requestId}`);
  useLiveRefetch(offersQuery, poolRoom);
  useLiveRefetch(requestQuery, poolRoom);

  return {
    currentData: tripRequest && offers && { tripRequest, offers },
    error: requestQuery.error ?? offersQuery.error,
    isError: requestQuery.isError || offersQuery.isError,
    isFetching: requestQuery.isFetching || offersQuery.isFetching,
    refetch: () => Promise.all([requestQuery.refetch(), offersQuery.refetch()]),
  };
}

/** One offer with its trip request. It is loading while the cached offers lack `offerId`. */
export function useLiveOffer(
  requestId: string,
  offerId: string,
): QueryResult<{ tripRequest: TripRequest; offer: Offer }> {
  const { currentData, ...query } = useLiveTripRequest(requestId);
  const offer = currentData?.offers.find(({ id }) => id === offerId);
  return {
    ...query,
    currentData: currentData &&
      offer && { tripRequest: currentData.tripRequest, offer },
  };
}

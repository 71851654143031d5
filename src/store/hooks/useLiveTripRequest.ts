import { isLiveOffer } from '../../libs/offers';
import type { ApiError } from '../../services/apiError';
import type { Offer, TripRequest } from '../../types/api.generated';
import {
  useGetTripRequestQuery,
  useListTripRequestOffersQuery,
} from '../api/tripRequests.api';
import type { QueryResult } from '../api/queryResult';
import { useLiveRefetch } from './useRealtime';
import { useRefetchAt } from './useRefetchAt';

const NOT_FOUND_ERROR: ApiError = { code: 'not_found', fieldErrors: [] };

export interface TripRequestWithOffers {
  tripRequest: TripRequest;
  offers: Offer[];
}

/** Returns the instants at which the server's response changes without a write. */
function listDeadlines({
  tripRequest,
  offers,
}: TripRequestWithOffers): string[] {
  const deadlines = offers.filter(isLiveOffer).map(offer => offer.validUntil);
  if (tripRequest.status === 'open') {
    deadlines.push(tripRequest.windowEndsAt);
  } else if (tripRequest.status === 'closed') {
    deadlines.push(tripRequest.selectionEndsAt);
  }
  return deadlines;
}

/** A trip request and its offers as one query, refetched on their events and at their deadlines. */
export function useLiveTripRequest(
  requestId: string,
): QueryResult<TripRequestWithOffers> {
  const requestQuery = useGetTripRequestQuery(requestId);
  const offersQuery = useListTripRequestOffersQuery(requestId);
  const tripRequest = requestQuery.currentData;
  const offers = offersQuery.currentData;
  const currentData = tripRequest && offers && { tripRequest, offers };
  const refetch = () =>
    Promise.all([requestQuery.refetch(), offersQuery.refetch()]);

  const poolRoom = tripRequest?.poolId
    ? (`pool:${tripRequest.poolId}` as const)
    : undefined;
  useLiveRefetch(offersQuery, `request:${requestId}`);
  useLiveRefetch(requestQuery, `request:${requestId}`);
  useLiveRefetch(offersQuery, poolRoom);
  useLiveRefetch(requestQuery, poolRoom);
  useRefetchAt(currentData ? listDeadlines(currentData) : [], refetch);

  return {
    currentData,
    error: requestQuery.error ?? offersQuery.error,
    isError: requestQuery.isError || offersQuery.isError,
    isFetching: requestQuery.isFetching || offersQuery.isFetching,
    refetch,
  };
}

/** One offer with its trip request. */
export function useLiveOffer(
  requestId: string,
  offerId: string,
): QueryResult<{ tripRequest: TripRequest; offer: Offer }> {
  const { currentData, ...query } = useLiveTripRequest(requestId);
  const offer = currentData?.offers.find(({ id }) => id === offerId);
  const isMissing = currentData && !offer && !query.isFetching;
  return {
    ...query,
    error: query.error ?? (isMissing ? NOT_FOUND_ERROR : undefined),
    currentData: currentData &&
      offer && { tripRequest: currentData.tripRequest, offer },
  };
}

import { original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { ListFilters } from '../../types/api';
import type {
  Offer,
  OfferPage,
  OffersViewedInput,
  TripRequest,
  TripRequestInput,
  TripRequestPage,
} from '../../types/api.generated';
import type { RootState } from '../store';
import { api, LIST } from './api';
import {
  createPageQuery,
  cursorPagination,
  type Cursor,
  type Idempotent,
} from './requestOptions';

export const tripRequestsApi = api.injectEndpoints({
  endpoints: build => ({
    listTripRequests: build.infiniteQuery<
      TripRequestPage,
      ListFilters<'listTripRequests'>,
      Cursor
    >({
      infiniteQueryOptions: cursorPagination,
      query: createPageQuery('/requests'),
      providesTags: [{ type: 'TripRequest', id: LIST }],
    }),
    getTripRequest: build.query<TripRequest, string>({
      query: id => ({ url: `/requests/${id}` }),
      providesTags: (_result, _error, id) => [{ type: 'TripRequest', id }],
    }),
    listTripRequestOffers: build.query<Offer[], string>({
      query: id => ({ url: `/requests/${id}/offers` }),
      transformResponse: (page: OfferPage) => page.items,
      merge: (cachedOffers, offers) =>
        reuseUnchangedOffers(original(cachedOffers) ?? [], offers),
      providesTags: (_result, _error, id) => [{ type: 'TripRequest', id }],
    }),
    createTripRequest: build.mutation<
      TripRequest,
      Idempotent<TripRequestInput>
    >({
      query: options => ({ url: '/requests', method: 'POST', ...options }),
      invalidatesTags: [{ type: 'TripRequest', id: LIST }, 'Pool'],
    }),
    cancelTripRequest: build.mutation<TripRequest, string>({
      query: id => ({ url: `/requests/${id}/cancel`, method: 'POST' }),
      invalidatesTags: (_result, _error, id) => [
        { type: 'TripRequest', id },
        { type: 'TripRequest', id: LIST },
        'Pool',
      ],
    }),
    markOffersViewed: build.mutation<
      TripRequest,
      { id: string; data: OffersViewedInput }
    >({
      query: ({ id, data }) => ({
        url: `/requests/${id}/offers-viewed`,
        method: 'POST',
        data,
      }),
      invalidatesTags: result =>
        result ? [{ type: 'TripRequest', id: LIST }] : [],
    }),
  }),
});

/**
 * RTK Query compares array items by index, so one inserted offer would replace
 * every object after it and render their cards again.
 */
function reuseUnchangedOffers(cachedOffers: Offer[], offers: Offer[]): Offer[] {
  const cachedOffersById = new Map(
    cachedOffers.map(offer => [offer.id, offer]),
  );
  return offers.map(offer =>
    copyWithStructuralSharing(cachedOffersById.get(offer.id), offer),
  );
}

/** Finds a trip request in the cached lists, to show while its own query loads. */
export function selectListedTripRequest(
  state: RootState,
  requestId: string,
): TripRequest | undefined {
  const { util, endpoints } = tripRequestsApi;
  return util
    .selectCachedArgsForQuery(state, 'listTripRequests')
    .flatMap(
      filters =>
        endpoints.listTripRequests.select(filters)(state).data?.pages ?? [],
    )
    .flatMap(page => page.items)
    .find(tripRequest => tripRequest.id === requestId);
}

export const {
  useListTripRequestsInfiniteQuery,
  useGetTripRequestQuery,
  useListTripRequestOffersQuery,
  useCreateTripRequestMutation,
  useCancelTripRequestMutation,
} = tripRequestsApi;

import type { ListFilters } from '../../types/api';
import type {
  AgencyOffer,
  AgencyOfferPage,
  Offer,
  OfferPreview,
  OfferPreviewInput,
  ReviseOfferInput,
  SubmitOfferInput,
} from '../../types/api.generated';
import { api } from './api';
import {
  createPageQuery,
  cursorPagination,
  type Cursor,
  type Idempotent,
} from './requestOptions';

/** The events in an agent's room that can change the agency's offers. */
export const AGENCY_OFFER_EVENTS = [
  'offer.created',
  'offer.updated',
  'offer.withdrawn',
  'booking.status',
  'agency.status',
] as const;

const agencyOffersApi = api.injectEndpoints({
  endpoints: build => ({
    listAgencyOffers: build.infiniteQuery<
      AgencyOfferPage,
      ListFilters<'listAgencyOffers'>,
      Cursor
    >({
      infiniteQueryOptions: cursorPagination,
      query: createPageQuery('/offers'),
      providesTags: ['AgencyOffer'],
    }),
    getAgencyOffer: build.query<AgencyOffer, string>({
      query: id => ({ url: `/offers/${id}` }),
      providesTags: ['AgencyOffer'],
    }),
    previewOffer: build.query<OfferPreview, OfferPreviewInput>({
      query: data => ({ url: '/offers/preview', method: 'POST', data }),
      // Each edit has its own cache key, so an unused preview is not kept.
      keepUnusedDataFor: 0,
    }),
    submitOffer: build.mutation<Offer, Idempotent<SubmitOfferInput>>({
      query: options => ({ url: '/offers', method: 'POST', ...options }),
      invalidatesTags: ['AgencyOffer', 'Market'],
    }),
    reviseOffer: build.mutation<Offer, { id: string; data: ReviseOfferInput }>({
      query: ({ id, data }) => ({ url: `/offers/${id}`, method: 'PUT', data }),
      invalidatesTags: ['AgencyOffer', 'Market'],
    }),
    withdrawOffer: build.mutation<Offer, string>({
      query: id => ({ url: `/offers/${id}/withdraw`, method: 'POST' }),
      invalidatesTags: ['AgencyOffer', 'Market'],
    }),
  }),
});

export const {
  useListAgencyOffersInfiniteQuery,
  useGetAgencyOfferQuery,
  usePreviewOfferQuery,
  useSubmitOfferMutation,
  useReviseOfferMutation,
  useWithdrawOfferMutation,
} = agencyOffersApi;

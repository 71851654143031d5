import type { ListFilters } from '../../types/api';
import type {
  Agency,
  AgencyPage,
  AgencyReview,
  AgencyStatusInput,
  DeletionRequestPage,
} from '../../types/api.generated';
import { api } from './api';
import {
  createPageQuery,
  cursorPagination,
  type Cursor,
} from './requestOptions';

const reviewApi = api.injectEndpoints({
  endpoints: build => ({
    listAgencies: build.infiniteQuery<
      AgencyPage,
      ListFilters<'listAgencies'>,
      Cursor
    >({
      infiniteQueryOptions: cursorPagination,
      query: createPageQuery('/agencies'),
      providesTags: ['Agency'],
    }),
    getAgencyReview: build.query<AgencyReview, string>({
      query: id => ({ url: `/agencies/${id}` }),
      providesTags: ['Agency'],
    }),
    updateAgencyStatus: build.mutation<
      Agency,
      { id: string; data: AgencyStatusInput }
    >({
      query: ({ id, data }) => ({
        url: `/agencies/${id}/status`,
        method: 'PATCH',
        data,
      }),
      invalidatesTags: ['Agency'],
    }),
    listDeletionRequests: build.infiniteQuery<
      DeletionRequestPage,
      void,
      Cursor
    >({
      infiniteQueryOptions: cursorPagination,
      query: createPageQuery('/deletion-requests'),
      providesTags: ['DeletionRequest'],
    }),
    completeDeletion: build.mutation<void, string>({
      query: id => ({
        url: `/deletion-requests/${id}/complete`,
        method: 'POST',
      }),
      invalidatesTags: ['DeletionRequest'],
    }),
  }),
});

export const {
  useListAgenciesInfiniteQuery,
  useGetAgencyReviewQuery,
  useUpdateAgencyStatusMutation,
  useListDeletionRequestsInfiniteQuery,
  useCompleteDeletionMutation,
} = reviewApi;

import type { ListFilters } from '../../types/api';
import type {
  JoinPoolInput,
  Pool,
  PoolPage,
  TripRequest,
} from '../../types/api.generated';
import { api, LIST } from './api';
import {
  createPageQuery,
  cursorPagination,
  type Cursor,
  type Idempotent,
} from './requestOptions';

/** At most one pool is open for each key. */
type PoolKey = Pick<
  Pool,
  'origin' | 'destination' | 'month' | 'cabin' | 'tripType'
>;

const poolsApi = api.injectEndpoints({
  endpoints: build => ({
    listPools: build.infiniteQuery<PoolPage, ListFilters<'listPools'>, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: createPageQuery('/pools'),
      providesTags: [{ type: 'Pool', id: LIST }],
    }),
    findMatchingPool: build.query<Pool | null, PoolKey>({
      query: params => ({ url: '/pools', params }),
      transformResponse: (page: PoolPage) => page.items[0] ?? null,
      // The traveller commits on this answer, so it is never taken from the cache.
      keepUnusedDataFor: 0,
    }),
    getPool: build.query<Pool, string>({
      query: id => ({ url: `/pools/${id}` }),
      providesTags: (_result, _error, id) => [{ type: 'Pool', id }],
    }),
    joinPool: build.mutation<
      TripRequest,
      Idempotent<JoinPoolInput> & { id: string }
    >({
      query: ({ id, ...options }) => ({
        url: `/pools/${id}/join`,
        method: 'POST',
        ...options,
      }),
      invalidatesTags: [{ type: 'TripRequest', id: LIST }, 'Pool'],
    }),
  }),
});

export const {
  useListPoolsInfiniteQuery,
  useFindMatchingPoolQuery,
  useGetPoolQuery,
  useJoinPoolMutation,
} = poolsApi;

import type { ListFilters } from '../../types/api';
import type {
  MarketItemDetail,
  MarketItemPage,
} from '../../types/api.generated';
import { api } from './api';
import {
  createPageQuery,
  cursorPagination,
  type Cursor,
} from './requestOptions';

const marketApi = api.injectEndpoints({
  endpoints: build => ({
    listMarketItems: build.infiniteQuery<
      MarketItemPage,
      ListFilters<'listMarketItems'>,
      Cursor
    >({
      infiniteQueryOptions: cursorPagination,
      query: createPageQuery('/market'),
      providesTags: ['Market'],
    }),
    getMarketItem: build.query<MarketItemDetail, string>({
      query: id => ({ url: `/market/${id}` }),
      providesTags: ['Market'],
    }),
  }),
});

export const { useListMarketItemsInfiniteQuery, useGetMarketItemQuery } =
  marketApi;

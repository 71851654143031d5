import type {
  NotificationPage,
  NotificationsReadInput,
  UnreadCounts,
} from '../../types/api.generated';
import { api } from './api';
import {
  createPageQuery,
  cursorPagination,
  type Cursor,
} from './requestOptions';

const notificationsApi = api.injectEndpoints({
  endpoints: build => ({
    listNotifications: build.infiniteQuery<NotificationPage, void, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: createPageQuery('/notifications'),
      providesTags: ['Notification'],
    }),
    getUnreadCounts: build.query<UnreadCounts, void>({
      query: () => ({ url: '/notifications/unread-counts' }),
      providesTags: ['Notification'],
    }),
    markNotificationsRead: build.mutation<UnreadCounts, NotificationsReadInput>(
      {
        query: data => ({ url: '/notifications/read', method: 'POST', data }),
        invalidatesTags: result => (result ? ['Notification'] : []),
      },
    ),
  }),
});

export const {
  useListNotificationsInfiniteQuery,
  useGetUnreadCountsQuery,
  useMarkNotificationsReadMutation,
} = notificationsApi;

const NO_UNREAD: UnreadCounts = {
  total: 0,
  requests: 0,
  offers: 0,
  bookings: 0,
};

/** Reads the cached counts without a call. `useUnreadSync` keeps them current. */
export function useUnreadCounts(): UnreadCounts {
  const { data } = notificationsApi.endpoints.getUnreadCounts.useQueryState();
  return data ?? NO_UNREAD;
}

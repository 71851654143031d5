import { useEffect } from 'react';
import {
  useGetUnreadCountsQuery,
  useMarkNotificationsReadMutation,
} from '../../store/api/notifications.api';
import { useIsOnline, useLiveRefetch, useUserRoom } from '../../store/hooks';

/** Keeps the unread counts current, and marks the notifications about `shownResourceId` read. */
export function useUnreadSync(shownResourceId: string | undefined): void {
  const isOnline = useIsOnline();
  const countsQuery = useGetUnreadCountsQuery();
  const [markRead] = useMarkNotificationsReadMutation();
  const unreadCount = countsQuery.data?.total ?? 0;

  useLiveRefetch(countsQuery, useUserRoom(), ['notification.created']);

  useEffect(() => {
    if (isOnline && shownResourceId && unreadCount > 0) {
      void markRead({ resourceId: shownResourceId });
    }
  }, [isOnline, markRead, shownResourceId, unreadCount]);
}

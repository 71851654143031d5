import { useState } from 'react';
import {
  useLazyListOlderMessagesQuery,
  useListMessagesQuery,
} from '../../../store/api/messages.api';
import type { QueryResult } from '../../../store/api/queryResult';
import { useLiveRefetch } from '../../../store/hooks';
import type { Message, MessagePage } from '../../../types/api.generated';

const EMPTY_PAGE: MessagePage = { items: [], nextCursor: null };

export interface MessageHistory {
  /** Newest first. */
  messages: Message[];
  hasOlderMessages: boolean;
  newestPageQuery: QueryResult<MessagePage>;
  /** Its `refetch` loads the page before `messages`. */
  olderPageQuery: QueryResult<MessagePage>;
}

/** Keeps the older messages of `history`, unless some may be missing between them and `page`. */
function mergeNewestPage(history: MessagePage, page: MessagePage): MessagePage {
  const overlapIndex = history.items.findIndex(
    ({ id }) => id === page.items.at(-1)?.id,
  );
  if (overlapIndex === -1 || !page.nextCursor) {
    return page;
  }
  return {
    items: [...page.items, ...history.items.slice(overlapIndex + 1)],
    nextCursor: history.nextCursor,
  };
}

/** The messages loaded since the chat opened. An event refetches only the newest page. */
export function useMessageHistory(bookingId: string): MessageHistory {
  const newestPageQuery = useListMessagesQuery(bookingId);
  useLiveRefetch(newestPageQuery, `booking:${bookingId}`, ['chat.message']);
  const [fetchOlderPage, olderPageResult] = useLazyListOlderMessagesQuery();

  const newestPage = newestPageQuery.currentData ?? EMPTY_PAGE;
  const [mergedPage, setMergedPage] = useState(newestPage);
  const [history, setHistory] = useState(newestPage);
  if (newestPage !== mergedPage) {
    setMergedPage(newestPage);
    setHistory(mergeNewestPage(history, newestPage));
  }

  async function loadOlderPage(): Promise<void> {
    const cursor = history.nextCursor;
    if (!cursor) {
      return;
    }
    const { data: page } = await fetchOlderPage({ bookingId, cursor });
    setHistory(current =>
      page && current.nextCursor === cursor
        ? { ...page, items: [...current.items, ...page.items] }
        : current,
    );
  }

  return {
    messages: history.items,
    hasOlderMessages: history.nextCursor !== null,
    newestPageQuery,
    olderPageQuery: {
      ...olderPageResult,
      currentData: history,
      refetch: loadOlderPage,
    },
  };
}

import { useEffect, useState } from 'react';
import type { QueryResult } from '../../../store/api/queryResult';

export interface MessagesQuery extends QueryResult<unknown> {
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

/**
 * Returns a function that requests the next page. The call waits for any
 * refetch, during which RTK Query would ignore it.
 */
export function useOlderMessages({
  hasNextPage,
  isFetching,
  fetchNextPage,
}: MessagesQuery): () => void {
  const [isRequested, setIsRequested] = useState(false);

  useEffect(() => {
    if (isRequested && !isFetching) {
      setIsRequested(false);
      void fetchNextPage();
    }
  }, [fetchNextPage, isFetching, isRequested]);

  return () => setIsRequested(hasNextPage);
}

import { useEffect, useRef } from 'react';

import type { PagedQuery } from './usePagedQuery';

/**
 * Returns a handler for FlashList's onEndReached or onStartReached, which fire only once. A call
 * during a refetch is deferred until it ends, because a query runs one fetch at a time.
 */
export function useLoadNextPage({
  fetchStatus,
  hasNextPage,
  isFetchingNextPage,
  fetchNextPage,
}: PagedQuery<unknown>): () => void {
  const isDeferred = useRef(false);

  function loadNextPage(): void {
    isDeferred.current = fetchStatus !== 'idle' && !isFetchingNextPage;
    if (fetchStatus === 'idle' && hasNextPage) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }

  useEffect(() => {
    if (isDeferred.current) {
      loadNextPage();
    }
  });

  return loadNextPage;
}

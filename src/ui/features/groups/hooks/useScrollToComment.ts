import type { FlashListRef } from '@shopify/flash-list';
import type { Comment } from '@sidefoot/api-contract';
import type { PagedQuery } from '@ui/shared/hooks/usePagedQuery';
import { useEffect, useRef, useState, type RefObject } from 'react';

/** Returns a function that scrolls the list to a comment once, after loading the pages up to it. */
export function useScrollToComment(
  listRef: RefObject<FlashListRef<Comment> | null>,
  { data: comments = [], hasNextPage, isFetching, isError, fetchNextPage }: PagedQuery<Comment>,
): (commentId: string) => void {
  const [targetId, setTargetId] = useState<string>();
  const reachedId = useRef<string>(undefined);
  const index = comments.findIndex(comment => comment.id === targetId);
  const canFetchNextPage = hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (targetId === reachedId.current) {
      return;
    }
    if (index >= 0) {
      reachedId.current = targetId;
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
    } else if (canFetchNextPage) {
      void fetchNextPage();
    }
  }, [listRef, targetId, index, canFetchNextPage, fetchNextPage]);

  return setTargetId;
}

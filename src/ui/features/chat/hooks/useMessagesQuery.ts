import { fetchMessages, MESSAGE_PAGE_SIZE } from '@data/endpoints/conversations';
import { queryKeys } from '@data/query/queryKeys';
import { trimMessageHistory } from '@data/query/trimMessageHistory';
import type { Message, MessagePage } from '@sidefoot/api-contract';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useServices } from '@ui/shared/context/ServicesContext';
import { usePagedQuery, type PagedQuery } from '@ui/shared/hooks/usePagedQuery';
import { useEffect } from 'react';

/** A conversation's messages, newest first. */
export function useMessagesQuery(conversationId: string): PagedQuery<Message> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.messages(conversationId);

  /** Live messages extend the first page. Refetching fewer would drop the oldest loaded messages. */
  function getFirstPageSize(): number {
    const cachedPage = queryClient.getQueryData<InfiniteData<MessagePage>>(queryKey)?.pages[0];
    return Math.max(MESSAGE_PAGE_SIZE, cachedPage?.items.length ?? 0);
  }

  useEffect(
    () => () => void trimMessageHistory(queryClient, conversationId),
    [queryClient, conversationId],
  );

  return usePagedQuery({
    queryKey,
    fetchPage: cursor =>
      fetchMessages(api, conversationId, {
        cursor,
        limit: cursor ? MESSAGE_PAGE_SIZE : getFirstPageSize(),
      }),
  });
}

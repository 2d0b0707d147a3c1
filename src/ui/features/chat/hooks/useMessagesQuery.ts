import { extendMessagePage, fetchMessages, MESSAGE_PAGE_SIZE } from '@data/endpoints/conversations';
import { queryKeys } from '@data/query/queryKeys';
import { trimMessageHistory } from '@data/query/trimMessageHistory';
import type { Message, MessagePage } from '@sidefoot/api-contract';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useServices } from '@ui/shared/context/ServicesContext';
import { usePagedQuery, type PagedQuery } from '@ui/shared/hooks/usePagedQuery';
import { useEffect, useRef } from 'react';

/** Counts the loaded messages that are older than `page`. Without an overlap, the page replaces them all. */
function countDisplacedMessages(loadedMessages: Message[], page: MessagePage): number {
  const oldestNumber = page.items.at(-1)?.sequenceNumber ?? 0;
  const olderCount = loadedMessages.filter(message => message.sequenceNumber < oldestNumber).length;
  return olderCount < loadedMessages.length ? olderCount : 0;
}

/** A conversation's messages, newest first. */
export function useMessagesQuery(conversationId: string): PagedQuery<Message> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.messages(conversationId);
  const hasFetched = useRef(false);

  /** New messages extend the first page. A refetch of a fixed size would drop messages that are being read. */
  async function fetchFirstPage(): Promise<MessagePage> {
    const cachedPage = queryClient.getQueryData<InfiniteData<MessagePage>>(queryKey)?.pages[0];
    const loadedMessages = hasFetched.current && cachedPage ? cachedPage.items : [];
    hasFetched.current = true;
    const limit = Math.max(MESSAGE_PAGE_SIZE, loadedMessages.length);
    const page = await fetchMessages(api, conversationId, { limit });
    return extendMessagePage(
      api,
      conversationId,
      page,
      countDisplacedMessages(loadedMessages, page),
    );
  }

  useEffect(
    () => () => void trimMessageHistory(queryClient, conversationId),
    [queryClient, conversationId],
  );

  return usePagedQuery({
    queryKey,
    fetchPage: cursor =>
      cursor
        ? fetchMessages(api, conversationId, { cursor, limit: MESSAGE_PAGE_SIZE })
        : fetchFirstPage(),
  });
}

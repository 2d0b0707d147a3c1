import type { Message, MessagePage } from '@sidefoot/api-contract';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { queryKeys } from '../query/queryKeys';
import { refetchAfterChange } from '../query/refetchAfterChange';

/** Adds the next message of a cached history. A repeat is ignored, and a gap causes a refetch. */
export async function addMessageToCache(queryClient: QueryClient, message: Message): Promise<void> {
  const queryKey = queryKeys.messages(message.conversationId);
  const state = queryClient.getQueryState<InfiniteData<MessagePage>>(queryKey);
  const [newestPage, ...olderPages] = state?.data?.pages ?? [];

  if (newestPage && message.sequenceNumber <= newestPage.lastSequenceNumber) {
    return;
  }
  // A running request would overwrite the change, and setQueryData would clear a pending invalidation.
  const canPatch = state?.fetchStatus === 'idle' && !state.isInvalidated;
  if (!canPatch || newestPage?.lastSequenceNumber !== message.sequenceNumber - 1) {
    return refetchAfterChange(queryClient, queryKey);
  }
  const patchedPage = {
    ...newestPage,
    items: [message, ...newestPage.items],
    lastSequenceNumber: message.sequenceNumber,
  };
  queryClient.setQueryData(queryKey, { ...state.data, pages: [patchedPage, ...olderPages] });
}

import type { Message, MessagePage } from '@sidefoot/api-contract';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { queryKeys } from '../query/queryKeys';
import { refetchAfterChange } from '../query/refetchAfterChange';
import { trimMessageHistory } from '../query/trimMessageHistory';

/** Returns false when the history needs a refetch instead. */
function patchHistory(queryClient: QueryClient, message: Message): boolean {
  const queryKey = queryKeys.messages(message.conversationId);
  const state = queryClient.getQueryState<InfiniteData<MessagePage>>(queryKey);
  const [newestPage, ...olderPages] = state?.data?.pages ?? [];

  if (newestPage && message.sequenceNumber <= newestPage.lastSequenceNumber) {
    return true;
  }
  // setQueryData would clear an invalidation that no running request resolves.
  const isOutdated = state?.isInvalidated && state.fetchStatus === 'idle';
  if (isOutdated || newestPage?.lastSequenceNumber !== message.sequenceNumber - 1) {
    return false;
  }
  const patchedPage = {
    ...newestPage,
    items: [message, ...newestPage.items],
    lastSequenceNumber: message.sequenceNumber,
  };
  queryClient.setQueryData(queryKey, { ...state?.data, pages: [patchedPage, ...olderPages] });
  return true;
}

/** Adds the next message of a cached history. A repeat is ignored, and a gap causes a refetch. */
export async function addMessageToCache(queryClient: QueryClient, message: Message): Promise<void> {
  const queryKey = queryKeys.messages(message.conversationId);
  patchHistory(queryClient, message);

  // The response to a running request may predate the message, and overwrites the patch.
  await Promise.allSettled([queryClient.getQueryCache().find({ queryKey })?.promise]);
  if (patchHistory(queryClient, message)) {
    await trimMessageHistory(queryClient, message.conversationId);
  } else {
    await refetchAfterChange(queryClient, queryKey);
  }
}

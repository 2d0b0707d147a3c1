import type { MessagePage } from '@sidefoot/api-contract';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { MESSAGE_PAGE_SIZE } from '../endpoints/conversations';
import { queryKeys } from './queryKeys';

/** A truncated page's nextCursor would skip messages. The refetch on mount supplies a new one. */
function truncatePage(page: MessagePage): MessagePage {
  return page.items.length > MESSAGE_PAGE_SIZE
    ? { ...page, items: page.items.slice(0, MESSAGE_PAGE_SIZE), nextCursor: null }
    : page;
}

/** Reduces a history that no screen shows to its newest page, so that its refetch is one request. */
export async function trimMessageHistory(
  queryClient: QueryClient,
  conversationId: string,
): Promise<void> {
  const queryKey = queryKeys.messages(conversationId);
  const query = queryClient.getQueryCache().find({ queryKey });
  // A running request would restore the removed pages.
  await Promise.allSettled([query?.promise]);
  queryClient.setQueriesData<InfiniteData<MessagePage>>(
    { queryKey, type: 'inactive' },
    data =>
      data && {
        pages: data.pages.slice(0, 1).map(truncatePage),
        pageParams: data.pageParams.slice(0, 1),
      },
    { updatedAt: query?.state.dataUpdatedAt },
  );
}

import type { ServerFrame } from '@sidefoot/api-contract';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { queryKeys } from '../query/queryKeys';
import { refetchAfterChange } from '../query/refetchAfterChange';
import { addMessageToCache } from './addMessageToCache';

function listOutdatedKeys({ type, payload }: ServerFrame): QueryKey[] {
  switch (type) {
    case 'block.changed':
      return [queryKeys.currentUser];
    case 'match.changed':
    case 'match.status':
    case 'participation.changed':
      return [queryKeys.allMatches, queryKeys.allConversations];
    case 'conversation.changed':
    case 'message.new':
      return [queryKeys.allConversations];
    case 'group.changed':
      return [queryKeys.allGroups];
    case 'message.hidden':
      return [queryKeys.allConversations, queryKeys.messages(payload.conversationId)];
    case 'reaction.changed':
      return [queryKeys.messages(payload.conversationId)];
    case 'notification.new':
      return [queryKeys.allNotifications];
    default:
      return [];
  }
}

/** Only message.new changes the cache directly. Every other event causes a refetch. */
export async function applyServerEvent(
  queryClient: QueryClient,
  frame: ServerFrame,
): Promise<void> {
  if (frame.type === 'message.new') {
    void addMessageToCache(queryClient, frame.payload);
  }
  await Promise.all(
    listOutdatedKeys(frame).map(queryKey => refetchAfterChange(queryClient, queryKey)),
  );
}

import { matchQuery, type Query, type QueryClient } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';

const BLOCKABLE_KEYS = [
  queryKeys.allConversations,
  queryKeys.allGroups,
  queryKeys.allMatches,
  queryKeys.allMessages,
  queryKeys.allNotifications,
  queryKeys.allPlayers,
];

function isBlockable(query: Query): boolean {
  return (
    BLOCKABLE_KEYS.some(queryKey => matchQuery({ queryKey }, query)) &&
    !matchQuery({ queryKey: queryKeys.membership }, query)
  );
}

/**
 * Empties the queries whose results depend on blocks, and refetches those on screen. An
 * invalidation would keep their data in memory and in the persisted cache.
 */
export function discardBlockableContent(queryClient: QueryClient): Promise<void> {
  queryClient.removeQueries({ predicate: isBlockable, type: 'inactive' });
  return queryClient.resetQueries({ predicate: isBlockable });
}

import { fetchUnreadCounts } from '@data/endpoints/conversations';
import { queryKeys } from '@data/query/queryKeys';
import type { UnreadCounts } from '@sidefoot/api-contract';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';

/** Unread messages per conversation type; zeros until they are loaded. */
export function useUnreadCounts(): UnreadCounts {
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: queryKeys.unreadCounts,
    queryFn: () => fetchUnreadCounts(api),
  });
  return data ?? { direct: 0, match: 0, group: 0 };
}

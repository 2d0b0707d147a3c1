import { fetchConversation } from '@data/endpoints/conversations';
import { queryKeys } from '@data/query/queryKeys';
import type { Conversation } from '@sidefoot/api-contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';

export function useConversationQuery(conversationId: string): UseQueryResult<Conversation> {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.conversation(conversationId),
    queryFn: () => fetchConversation(api, conversationId),
  });
}

import { fetchMessages } from '@data/endpoints/conversations';
import { queryKeys } from '@data/query/queryKeys';
import { QueryContent } from '@ui/shared/components/QueryContent';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useConversationQuery } from '@ui/shared/hooks/useConversationQuery';
import { usePagedQuery } from '@ui/shared/hooks/usePagedQuery';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import type { ReactNode } from 'react';

import { ConversationSkeleton } from '../components/ConversationSkeleton';
import { ConversationView } from '../components/ConversationView';
import { useMarkAsRead } from '../hooks/useMarkAsRead';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactNode {
  const { conversationId } = route.params;
  const { api } = useServices();
  const conversationQuery = useConversationQuery(conversationId);
  const messagesQuery = usePagedQuery({
    queryKey: queryKeys.messages(conversationId),
    fetchPage: cursor => fetchMessages(api, conversationId, cursor),
  });
  useMarkAsRead(messagesQuery);

  return (
    <QueryContent query={conversationQuery} skeleton={<ConversationSkeleton />}>
      {conversation => (
        <ConversationView
          key={conversation.id}
          conversation={conversation}
          messagesQuery={messagesQuery}
        />
      )}
    </QueryContent>
  );
}

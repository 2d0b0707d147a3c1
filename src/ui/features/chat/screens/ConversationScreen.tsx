import { QueryContent } from '@ui/shared/components/QueryContent';
import { useConversationQuery } from '@ui/shared/hooks/useConversationQuery';
import { useUploads } from '@ui/shared/media/useUploads';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import type { ReactNode } from 'react';

import { ConversationSkeleton } from '../components/ConversationSkeleton';
import { ConversationView } from '../components/ConversationView';
import { useMarkAsRead } from '../hooks/useMarkAsRead';
import { useMessagesQuery } from '../hooks/useMessagesQuery';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactNode {
  const { conversationId } = route.params;
  const conversationQuery = useConversationQuery(conversationId);
  const messagesQuery = useMessagesQuery(conversationId);
  // Held here because a block resets conversationQuery, which unmounts ConversationView.
  const uploads = useUploads();
  useMarkAsRead(messagesQuery);

  return (
    <QueryContent query={conversationQuery} skeleton={<ConversationSkeleton />}>
      {conversation => (
        <ConversationView
          key={conversation.id}
          conversation={conversation}
          messagesQuery={messagesQuery}
          uploads={uploads}
        />
      )}
    </QueryContent>
  );
}

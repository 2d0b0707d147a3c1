import type { Conversation, Message } from '@sidefoot/api-contract';
import { ActionSheet } from '@ui/shared/components/ActionSheet';
import { Notice } from '@ui/shared/components/Notice';
import { OfflineBanner } from '@ui/shared/components/OfflineBanner';
import { QueryContent } from '@ui/shared/components/QueryContent';
import { ComposerScreen } from '@ui/shared/composer/ComposerScreen';
import type { PagedQuery } from '@ui/shared/hooks/usePagedQuery';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMessageActions } from '../hooks/useMessageActions';
import { ConversationHeader } from './ConversationHeader';
import { ConversationSkeleton } from './ConversationSkeleton';
import { MatchBanner } from './MatchBanner';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';

interface ConversationViewProps {
  conversation: Conversation;
  messagesQuery: PagedQuery<Message>;
}

export function ConversationView({
  conversation,
  messagesQuery,
}: ConversationViewProps): ReactNode {
  const { t } = useTranslation();
  const { id, match, isReadOnly } = conversation;
  const [selectedMessage, setSelectedMessage] = useState<Message>();
  // An id, so that the quote disappears when its message is deleted or its author is blocked.
  const [replyTargetId, setReplyTargetId] = useState<string>();
  const listMessageActions = useMessageActions(conversation, message =>
    setReplyTargetId(message.id),
  );

  const footer = isReadOnly ? (
    <Notice
      icon="lock-outline"
      message={t(match ? 'chat.readOnly.match' : 'chat.readOnly.direct')}
    />
  ) : (
    <MessageComposer
      conversationId={id}
      replyTarget={messagesQuery.data?.find(message => message.id === replyTargetId)}
      onReplyEnd={() => setReplyTargetId(undefined)}
    />
  );

  return (
    <ComposerScreen footer={footer}>
      <ConversationHeader conversation={conversation} />
      {match && <MatchBanner matchId={id} match={match} />}
      <OfflineBanner savedAtMs={messagesQuery.dataUpdatedAt} hasMargin />
      <QueryContent query={messagesQuery} skeleton={<ConversationSkeleton />}>
        {messages => (
          <MessageList
            conversation={conversation}
            query={messagesQuery}
            messages={messages}
            onLongPress={setSelectedMessage}
          />
        )}
      </QueryContent>
      <ActionSheet
        isOpen={selectedMessage !== undefined}
        title={t('chat.messageActions.title')}
        actions={selectedMessage ? listMessageActions(selectedMessage) : []}
        onClose={() => setSelectedMessage(undefined)}
      />
    </ComposerScreen>
  );
}

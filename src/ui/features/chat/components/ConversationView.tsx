import type { Conversation, Message } from '@sidefoot/api-contract';
import { ActionSheet } from '@ui/shared/components/ActionSheet';
import { Notice } from '@ui/shared/components/Notice';
import { OfflineBanner } from '@ui/shared/components/OfflineBanner';
import { QueryContent } from '@ui/shared/components/QueryContent';
import { ComposerScreen } from '@ui/shared/composer/ComposerScreen';
import type { PagedQuery } from '@ui/shared/hooks/usePagedQuery';
import type { Uploads } from '@ui/shared/media/useUploads';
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
  uploads: Uploads;
}

/** True for a deleted or hidden message, and false for one that is older than the loaded pages. */
function isMessageRemoved(
  { sequenceNumber }: Message,
  { data: messages, hasNextPage }: PagedQuery<Message>,
): boolean {
  const closestMessage = messages?.find(message => message.sequenceNumber <= sequenceNumber);
  return closestMessage ? closestMessage.sequenceNumber !== sequenceNumber : !hasNextPage;
}

export function ConversationView({
  conversation,
  messagesQuery,
  uploads,
}: ConversationViewProps): ReactNode {
  const { t } = useTranslation();
  const { id, match, isReadOnly } = conversation;
  const [selectedMessage, setSelectedMessage] = useState<Message>();
  const [replyTarget, setReplyTarget] = useState<Message>();
  const listMessageActions = useMessageActions(conversation, setReplyTarget);

  if (replyTarget && isMessageRemoved(replyTarget, messagesQuery)) {
    setReplyTarget(undefined);
  }

  const footer = isReadOnly ? (
    <Notice
      icon="lock-outline"
      message={t(match ? 'chat.readOnly.match' : 'chat.readOnly.direct')}
    />
  ) : (
    <MessageComposer
      conversationId={id}
      uploads={uploads}
      replyTarget={replyTarget}
      onReplyEnd={() => setReplyTarget(undefined)}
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

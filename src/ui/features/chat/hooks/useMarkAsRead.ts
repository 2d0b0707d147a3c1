import { useIsFocused } from '@react-navigation/native';
import type { Message } from '@sidefoot/api-contract';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useIsForeground } from '@ui/shared/hooks/useIsForeground';
import type { PagedQuery } from '@ui/shared/hooks/usePagedQuery';
import { useEffect, useRef } from 'react';

/** Reports the newest loaded message as read while the user is looking at the conversation. */
export function useMarkAsRead({ data: messages, dataUpdatedAt }: PagedQuery<Message>): void {
  const { realtime } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const reportedMessageId = useRef<string>(undefined);
  const newestMessage = messages?.[0];

  useEffect(() => {
    if (
      !isFocused ||
      !isForeground ||
      !newestMessage ||
      newestMessage.id === reportedMessageId.current
    ) {
      return;
    }
    const { id, conversationId, sequenceNumber } = newestMessage;
    reportedMessageId.current = id;
    // After a failure, the refetch that follows the reconnection changes dataUpdatedAt and repeats this.
    realtime
      .sendRequest('conversation.read', { conversationId, sequenceNumber })
      .catch(() => (reportedMessageId.current = undefined));
  }, [realtime, isFocused, isForeground, newestMessage, dataUpdatedAt]);
}

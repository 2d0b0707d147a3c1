import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Conversation, Message } from '@sidefoot/api-contract';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { IconButton } from '@ui/shared/components/IconButton';
import { NextPageStatus } from '@ui/shared/components/PagedList';
import { Column } from '@ui/shared/components/Stack';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import { useLoadNextPage } from '@ui/shared/hooks/useLoadNextPage';
import type { PagedQuery } from '@ui/shared/hooks/usePagedQuery';
import { sizes, spacing } from '@ui/shared/theme';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';

import { useOutgoingMessages, type OutgoingMessage } from '../hooks/useOutgoingMessages';
import { useOptimisticReactions } from '../hooks/useReactions';
import { buildMessageRows, type MessageRow } from '../messageRows';
import { MessageItem } from './MessageItem';
import { OutgoingMessageItem } from './OutgoingMessageItem';

/** Within this fraction of the visible height from the end, the list follows new messages. */
const FOLLOW_THRESHOLD = 0.3;

type ListItem = MessageRow | OutgoingMessage;

interface MessageListProps {
  conversation: Conversation;
  query: PagedQuery<Message>;
  messages: Message[];
  onLongPress: (message: Message) => void;
}

function isScrolledToEnd({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y <= layoutMeasurement.height * (1 + FOLLOW_THRESHOLD);
}

export function MessageList({
  conversation,
  query,
  messages,
  onLongPress,
}: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const { toDeviceDate } = useFormatters();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const loadNextPage = useLoadNextPage(query);

  const displayedMessages = useOptimisticReactions(messages);
  const outgoingMessages = useOutgoingMessages(conversation.id, messages);
  // The oldest row's headings depend on the next page. Showing it now would make the list jump then.
  const rows = buildMessageRows(displayedMessages, toDeviceDate).slice(query.hasNextPage ? 1 : 0);
  const items = [...rows, ...outgoingMessages];

  const lastOutgoingId = outgoingMessages.at(-1)?.submission.clientMessageId;
  useEffect(() => {
    if (lastOutgoingId) {
      listRef.current?.scrollToEnd();
    }
  }, [lastOutgoingId]);

  /** The keyboard and a growing composer shrink the list from the bottom. */
  function keepEndVisible(): void {
    if (isAtEnd) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }

  if (items.length === 0) {
    return (
      <EmptyState
        icon="message-text-outline"
        title={t('chat.emptyTitle')}
        message={conversation.isReadOnly ? undefined : t('chat.emptyMessage')}
      />
    );
  }

  return (
    <Column isFlexible onLayout={keepEndVisible}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={items}
        keyExtractor={item =>
          'submission' in item ? item.submission.clientMessageId : item.message.id
        }
        getItemType={item => ('submission' in item ? 'outgoing' : 'message')}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
        }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
        // A fixed height, so that the messages do not move when the spinner appears.
        ListHeaderComponent={
          <View style={styles.header}>
            <NextPageStatus query={query} />
          </View>
        }
        renderItem={({ item }) =>
          'submission' in item ? (
            <OutgoingMessageItem conversationId={conversation.id} message={item} />
          ) : (
            <MessageItem row={item} conversation={conversation} onLongPress={onLongPress} />
          )
        }
        onStartReached={loadNextPage}
        onScroll={event => setIsAtEnd(isScrolledToEnd(event.nativeEvent))}
      />
      {!isAtEnd && (
        <View style={styles.jumpButton}>
          <IconButton
            icon="chevron-down"
            isBordered
            label={t('chat.jumpToLatest')}
            onPress={() => listRef.current?.scrollToEnd()}
          />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  header: { height: sizes.button },
  jumpButton: { position: 'absolute', right: spacing.gutter, bottom: spacing.md },
});

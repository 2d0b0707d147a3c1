import { toCalendarDate, type CalendarDate } from '@domain/dates';
import type { Conversation, Message } from '@sidefoot/api-contract';
import { AppText } from '@ui/shared/components/AppText';
import { BallReaction } from '@ui/shared/components/BallReaction';
import { ProfileAvatarButton } from '@ui/shared/components/ProfileAvatarButton';
import { Column, Row } from '@ui/shared/components/Stack';
import { useAccount } from '@ui/shared/context/AccountContext';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import { useNow } from '@ui/shared/hooks/useNow';
import { avatarSizes, spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToggleReaction } from '../hooks/useReactions';
import type { MessageRow } from '../messageRows';
import { MessageBubble } from './MessageBubble';

function DaySeparator({ date }: { date: CalendarDate }): ReactNode {
  const { formatDate, formatRelativeDay, toDeviceDate } = useFormatters();
  const today = toCalendarDate(toDeviceDate(useNow()));
  return (
    <AppText
      role="heading"
      variant="caption"
      color="textSecondary"
      isCentered
      style={styles.separator}
    >
      {formatRelativeDay(date, today) ?? formatDate(date)}
    </AppText>
  );
}

interface MessageItemProps {
  row: MessageRow;
  conversation: Conversation;
  onLongPress: (message: Message) => void;
}

export function MessageItem({
  row: { message, separatorDate, isFirstInGroup },
  conversation,
  onLongPress,
}: MessageItemProps): ReactNode {
  const { userId } = useAccount();
  const { formatTime, toDeviceDate } = useFormatters();
  const isOnline = useIsOnline();
  const toggleReaction = useToggleReaction();
  const isOwn = message.authorId === userId;
  const showsAuthor = !isOwn && conversation.type !== 'direct';

  return (
    <View>
      {separatorDate && <DaySeparator date={separatorDate} />}
      <Row style={[styles.message, isFirstInGroup && styles.firstInGroup]}>
        {showsAuthor && (
          <View style={styles.avatarColumn}>
            {isFirstInGroup && <ProfileAvatarButton player={message.author} size="small" />}
          </View>
        )}
        <Column gap="xs" isFlexible>
          {isFirstInGroup && (
            <Row accessible style={isOwn && styles.ownRow}>
              {showsAuthor && (
                <AppText variant="label" numberOfLines={1}>
                  {message.author.displayName}
                </AppText>
              )}
              <AppText variant="caption" color="textSecondary" style={styles.time}>
                {formatTime(toDeviceDate(message.createdAt))}
              </AppText>
            </Row>
          )}
          <Row gap="xs" style={[styles.bubbleRow, isOwn && styles.ownRow]}>
            <MessageBubble
              content={message}
              isOwn={isOwn}
              onLongPress={() => onLongPress(message)}
            />
            {(!isOwn || message.ballReactions.length > 0) && (
              <BallReaction
                count={message.ballReactions.length}
                hasReacted={message.ballReactions.some(id => id === userId)}
                isDisabled={!isOnline || conversation.isReadOnly}
                onToggle={() => toggleReaction(message)}
              />
            )}
          </Row>
        </Column>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  separator: { paddingTop: spacing.lg },
  message: { alignItems: 'flex-start', paddingTop: spacing.xs },
  firstInGroup: { paddingTop: spacing.md },
  avatarColumn: { width: avatarSizes.small },
  time: { flexShrink: 0 },
  bubbleRow: { alignItems: 'flex-end' },
  ownRow: { flexDirection: 'row-reverse', paddingLeft: spacing.xxxl },
});

import { toCalendarDate } from '@domain/dates';
import { useNavigation } from '@react-navigation/native';
import type { Conversation } from '@sidefoot/api-contract';
import { DELETED_USER_NAME } from '@sidefoot/api-contract/constants';
import { AppText } from '@ui/shared/components/AppText';
import { CountBadge } from '@ui/shared/components/CountBadge';
import { Icon } from '@ui/shared/components/Icon';
import { Column, Row } from '@ui/shared/components/Stack';
import { Touchable } from '@ui/shared/components/Touchable';
import { useAccount } from '@ui/shared/context/AccountContext';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import { useNow } from '@ui/shared/hooks/useNow';
import { i18n } from '@ui/shared/i18n';
import { spacing } from '@ui/shared/theme';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOutgoingMessages, type OutgoingMessage } from '../hooks/useOutgoingMessages';
import { getPreviewText } from '../messagePreview';
import { ConversationIcon } from './ConversationIcon';

function getShortName(displayName: string): string {
  const [firstName = ''] = displayName.split(' ');
  return displayName === DELETED_USER_NAME ? displayName : firstName;
}

function describeLastMessage(
  { lastMessage, match, isReadOnly, type }: Conversation,
  viewerId: string | null,
): string {
  if (match && isReadOnly) {
    return i18n.t('chat.cancelled');
  }
  if (!lastMessage) {
    return i18n.t('chat.inbox.noMessages');
  }
  const text = getPreviewText(lastMessage);
  if (lastMessage.author.userId === viewerId) {
    return i18n.t('chat.preview.withAuthor', { author: i18n.t('chat.preview.you'), text });
  }
  const author = getShortName(lastMessage.author.displayName);
  return type === 'direct' ? text : i18n.t('chat.preview.withAuthor', { author, text });
}

function describeFailedMessage({ submission: { body, attachments } }: OutgoingMessage): string {
  const text = getPreviewText({ body, attachmentMime: attachments[0]?.mime ?? null });
  return i18n.t('chat.inbox.notSent', { text });
}

/** The time for today, and otherwise the day. */
function useActivityTime(instant: string | undefined): string {
  const { formatTime, toDeviceDate } = useFormatters();
  const today = toCalendarDate(toDeviceDate(useNow()));
  if (instant === undefined) {
    return '';
  }
  const date = toDeviceDate(instant);
  return toCalendarDate(date) === today ? formatTime(date) : format(date, 'MMM d');
}

export function InboxRow({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, title, unreadCount, isMuted, isReadOnly, lastMessage } = conversation;
  const hasUnread = unreadCount > 0;
  const { userId } = useAccount();
  const failedMessage = useOutgoingMessages(id, []).find(message => !message.isSending);
  const preview = failedMessage
    ? describeFailedMessage(failedMessage)
    : describeLastMessage(conversation, userId);
  const previewColor = hasUnread ? 'text' : 'textSecondary';
  const time = useActivityTime(lastMessage?.createdAt);
  const labelParts = [
    title,
    hasUnread && t('chat.inbox.unreadCount', { count: unreadCount }),
    isMuted && t('chat.inbox.muted'),
    preview,
    time,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
    >
      <Row gap="md" style={styles.row}>
        <ConversationIcon conversation={conversation} />
        <Column gap="xxs" isFlexible>
          <Row>
            <AppText variant="bodyStrong" numberOfLines={1} isFlexible>
              {title}
            </AppText>
            <AppText variant="caption" color={hasUnread ? 'primary' : 'textSecondary'}>
              {time}
            </AppText>
          </Row>
          <Row>
            <AppText color={failedMessage ? 'danger' : previewColor} numberOfLines={1} isFlexible>
              {preview}
            </AppText>
            {isReadOnly && <Icon name="lock-outline" size="small" color="textSecondary" />}
            {isMuted && <Icon name="bell-off-outline" size="small" color="textSecondary" />}
            <CountBadge count={unreadCount} tone={isMuted ? 'neutral' : 'primary'} />
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.md } });

import type { Message } from '@sidefoot/api-contract';
import { Quote } from '@ui/shared/composer/Quote';
import { AttachmentList } from '@ui/shared/media/AttachmentList';
import { createThemedStyles, radii, spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPreviewText } from '../messagePreview';
import { MessageBody } from './MessageBody';

const ATTACHMENT_BUBBLE_WIDTH = 248;

interface MessageBubbleProps {
  content: Pick<Message, 'body' | 'attachments' | 'replyToId' | 'replyTo'>;
  isOwn: boolean;
  onLongPress?: () => void;
}

export function MessageBubble({ content, isOwn, onLongPress }: MessageBubbleProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { body, attachments, replyTo, replyToId } = content;

  return (
    <View
      style={[
        styles.bubble,
        isOwn && styles.ownBubble,
        attachments.length > 0 && styles.attachmentBubble,
      ]}
    >
      {replyToId !== null && (
        <View accessible style={styles.quote}>
          <Quote
            title={replyTo?.author.displayName}
            text={replyTo ? getPreviewText(replyTo) : t('chat.unavailableQuote')}
          />
        </View>
      )}
      {attachments.length > 0 && (
        <AttachmentList attachments={attachments} onLongPress={onLongPress} />
      )}
      {body !== '' && <MessageBody body={body} isOwn={isOwn} onLongPress={onLongPress} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bubble: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  ownBubble: { borderColor: colors.primary, backgroundColor: colors.primary },
  attachmentBubble: { width: ATTACHMENT_BUBBLE_WIDTH },
  quote: { padding: spacing.xs },
}));

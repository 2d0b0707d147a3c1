import type { Comment } from '@sidefoot/api-contract';
import { AppText } from '@ui/shared/components/AppText';
import { Icon } from '@ui/shared/components/Icon';
import { ProfileAvatarButton } from '@ui/shared/components/ProfileAvatarButton';
import { Column, Row } from '@ui/shared/components/Stack';
import { Touchable } from '@ui/shared/components/Touchable';
import { LinkedText } from '@ui/shared/links/LinkedText';
import { avatarSizes, createThemedStyles, radii, spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ElapsedTime } from './ElapsedTime';

interface CommentItemProps {
  comment: Comment;
  canReply: boolean;
  onReply: () => void;
  onOpenMenu: () => void;
}

export function CommentItem({
  comment,
  canReply,
  onReply,
  onOpenMenu,
}: CommentItemProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { author } = comment;
  return (
    <Row style={[styles.comment, comment.parentCommentId !== null && styles.reply]}>
      <ProfileAvatarButton player={author} size="small" />
      <Column isFlexible>
        <View style={styles.bubble}>
          <AppText variant="label">{author.displayName}</AppText>
          <LinkedText text={comment.body} />
        </View>
        <Row gap="lg" style={styles.footer}>
          <ElapsedTime since={comment.createdAt} />
          {canReply && (
            <Touchable
              aria-label={t('groups.comment.replyTo', { name: author.displayName })}
              hitSlop={spacing.sm}
              style={styles.action}
              onPress={onReply}
            >
              <AppText variant="label" color="primary">
                {t('groups.comment.reply')}
              </AppText>
            </Touchable>
          )}
          <Touchable
            aria-label={t('groups.comment.options')}
            hitSlop={spacing.sm}
            style={styles.action}
            onPress={onOpenMenu}
          >
            <Icon name="dots-horizontal" color="textSecondary" />
          </Touchable>
        </Row>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  comment: { alignItems: 'flex-start', paddingTop: spacing.sm },
  reply: { paddingLeft: avatarSizes.small + spacing.sm },
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
  footer: { paddingLeft: spacing.md },
  action: { padding: spacing.xs },
}));

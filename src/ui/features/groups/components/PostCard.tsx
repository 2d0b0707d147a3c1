import { setPostReaction } from '@data/endpoints/posts';
import { queryKeys } from '@data/query/queryKeys';
import { useNavigation } from '@react-navigation/native';
import type { Post } from '@sidefoot/api-contract';
import { AppText } from '@ui/shared/components/AppText';
import { BallReaction } from '@ui/shared/components/BallReaction';
import { Card } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { IconButton } from '@ui/shared/components/IconButton';
import { ProfileAvatarButton } from '@ui/shared/components/ProfileAvatarButton';
import { Column, Row } from '@ui/shared/components/Stack';
import { Touchable } from '@ui/shared/components/Touchable';
import { useApiMutation } from '@ui/shared/hooks/useApiMutation';
import { useCurrentUser } from '@ui/shared/hooks/useCurrentUser';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import { LinkedText } from '@ui/shared/links/LinkedText';
import { AttachmentList } from '@ui/shared/media/AttachmentList';
import { createThemedStyles, radii, spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ElapsedTime } from './ElapsedTime';

interface PostCardProps {
  post: Post;
  canReact: boolean;
  onOpenMenu: () => void;
  children?: ReactNode;
}

interface ReactionChange {
  postId: string;
  hasReacted: boolean;
}

export function PostCard({ post, canReact, onOpenMenu, children }: PostCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const userId = useCurrentUser().id;
  const reactionMutation = useApiMutation(queryKeys.allGroups, (api, change: ReactionChange) =>
    setPostReaction(api, change.postId, change.hasReacted),
  );
  // FlashList can recycle this card for another post while the request runs.
  const hasReacted =
    reactionMutation.isPending && reactionMutation.variables.postId === post.id
      ? reactionMutation.variables.hasReacted
      : post.ballReactions.includes(userId);
  const otherReactionCount = post.ballReactions.filter(id => id !== userId).length;

  return (
    <Card>
      <Row gap="md">
        <ProfileAvatarButton player={post.author} size="medium" />
        <Column isFlexible>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {post.author.displayName}
          </AppText>
          <ElapsedTime since={post.createdAt} />
        </Column>
        <IconButton
          icon="dots-horizontal"
          color="textSecondary"
          label={t('groups.post.options')}
          onPress={onOpenMenu}
        />
      </Row>
      {post.body !== '' && <LinkedText text={post.body} isSelectable />}
      {post.attachments.length > 0 && (
        <View style={styles.attachments}>
          <AttachmentList attachments={post.attachments} />
        </View>
      )}
      <Row gap="xxl">
        <BallReaction
          count={hasReacted ? otherReactionCount + 1 : otherReactionCount}
          hasReacted={hasReacted}
          isDisabled={!canReact || !isOnline}
          onToggle={() => reactionMutation.mutate({ postId: post.id, hasReacted: !hasReacted })}
        />
        <Touchable
          hitSlop={spacing.md}
          onPress={() => navigation.navigate('Post', { postId: post.id })}
        >
          <Row gap="xs">
            <Icon name="comment-outline" color="textSecondary" />
            <AppText variant="label" color="textSecondary">
              {t('groups.comment.count', { count: post.commentCount })}
            </AppText>
          </Row>
        </Touchable>
      </Row>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  attachments: {
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));

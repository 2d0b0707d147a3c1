import { useNavigation } from '@react-navigation/native';
import type { Comment, FeedPost } from '@sidefoot/api-contract';
import { AppText } from '@ui/shared/components/AppText';
import { Button } from '@ui/shared/components/Button';
import { Column } from '@ui/shared/components/Stack';
import { Touchable } from '@ui/shared/components/Touchable';
import { useInputStyles } from '@ui/shared/forms/inputStyles';
import { createThemedStyles, spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CommentItem } from './CommentItem';

interface FeedCommentsProps {
  post: FeedPost;
  canComment: boolean;
  onOpenMenu: (comment: Comment) => void;
}

/** The first comments under a post in the feed. Writing opens the post, because list cells are recycled. */
export function FeedComments({ post, canComment, onOpenMenu }: FeedCommentsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { id: postId, firstComments, commentCount } = post;

  if (firstComments.length === 0) {
    return null;
  }
  return (
    <Column gap="sm" style={styles.section}>
      <View>
        {firstComments.map(comment => (
          <CommentItem
            key={comment.id}
            comment={comment}
            canReply={canComment}
            onReply={() => navigation.navigate('Post', { postId, replyToId: comment.id })}
            onOpenMenu={() => onOpenMenu(comment)}
          />
        ))}
      </View>
      {commentCount > firstComments.length && (
        <Button
          variant="text"
          isCompact
          label={t('groups.comment.showAll', { commentCount })}
          onPress={() => navigation.navigate('Post', { postId })}
        />
      )}
      {canComment && (
        <Touchable
          style={inputStyles.box}
          onPress={() => navigation.navigate('Post', { postId, focusesComposer: true })}
        >
          <AppText color="textSecondary">{t('groups.comment.placeholder')}</AppText>
        </Touchable>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  section: {
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));

import { fetchComments } from '@data/endpoints/posts';
import { queryKeys } from '@data/query/queryKeys';
import { isGroupMember } from '@domain/groups';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { Comment, Group, Post } from '@sidefoot/api-contract';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { OfflineBanner } from '@ui/shared/components/OfflineBanner';
import { PagedList } from '@ui/shared/components/PagedList';
import { QueryContent } from '@ui/shared/components/QueryContent';
import { RowListSkeleton } from '@ui/shared/components/Skeleton';
import { ComposerScreen } from '@ui/shared/composer/ComposerScreen';
import { useServices } from '@ui/shared/context/ServicesContext';
import { usePagedQuery } from '@ui/shared/hooks/usePagedQuery';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { spacing } from '@ui/shared/theme';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useScrollToComment } from '../hooks/useScrollToComment';
import { CommentComposer } from './CommentComposer';
import { CommentItem } from './CommentItem';
import { ContentMenu, type MenuTarget } from './ContentMenu';
import { JoinGroupPrompt } from './JoinGroupPrompt';
import { PostCard } from './PostCard';

export function PostThread({ post, group }: { post: Post; group: Group }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { replyToId, focusesComposer } = useRoute<ScreenProps<'Post'>['route']>().params;
  const { api } = useServices();
  const query = usePagedQuery({
    queryKey: queryKeys.comments(post.id),
    fetchPage: cursor => fetchComments(api, post.id, cursor),
  });
  const [menuTarget, setMenuTarget] = useState<MenuTarget>();
  const [replyTargetId, setReplyTargetId] = useState(replyToId);
  const listRef = useRef<FlashListRef<Comment>>(null);
  const scrollToComment = useScrollToComment(listRef, query);
  const isMember = isGroupMember(group);

  const footer = isMember ? (
    <CommentComposer
      postId={post.id}
      autoFocus={focusesComposer}
      replyTarget={query.data?.find(comment => comment.id === replyTargetId)}
      onReplyEnd={() => setReplyTargetId(undefined)}
      onSent={scrollToComment}
    />
  ) : (
    <JoinGroupPrompt group={group} />
  );

  return (
    <ComposerScreen footer={footer}>
      <OfflineBanner savedAtMs={query.dataUpdatedAt} hasMargin />
      <PagedList
        ref={listRef}
        query={query}
        data={query.data}
        keyExtractor={comment => comment.id}
        ListHeaderComponent={
          <PostCard
            post={post}
            canReact={isMember}
            onOpenMenu={() => setMenuTarget({ type: 'post', content: post })}
          />
        }
        ListHeaderComponentStyle={styles.post}
        ListEmptyComponent={
          <QueryContent query={query} skeleton={<RowListSkeleton rowCount={2} />}>
            {() => <EmptyState icon="comment-outline" title={t('groups.comment.empty')} />}
          </QueryContent>
        }
        renderItem={({ item: comment }) => (
          <CommentItem
            comment={comment}
            canReply={isMember}
            onReply={() => setReplyTargetId(comment.id)}
            onOpenMenu={() => setMenuTarget({ type: 'comment', content: comment })}
          />
        )}
      />
      <ContentMenu
        group={group}
        target={menuTarget}
        threadAuthorId={post.authorId}
        onClose={() => setMenuTarget(undefined)}
        onPostDeleted={() => navigation.goBack()}
      />
    </ComposerScreen>
  );
}

const styles = StyleSheet.create({ post: { paddingBottom: spacing.sm } });

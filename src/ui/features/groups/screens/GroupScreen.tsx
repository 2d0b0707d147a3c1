import { fetchPosts } from '@data/endpoints/posts';
import { queryKeys } from '@data/query/queryKeys';
import { isGroupMember } from '@domain/groups';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { OfflineBanner } from '@ui/shared/components/OfflineBanner';
import { PagedList } from '@ui/shared/components/PagedList';
import { QueryContent } from '@ui/shared/components/QueryContent';
import { useServices } from '@ui/shared/context/ServicesContext';
import { usePagedQuery } from '@ui/shared/hooks/usePagedQuery';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { spacing } from '@ui/shared/theme';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContentMenu, type MenuTarget } from '../components/ContentMenu';
import { FeedComments } from '../components/FeedComments';
import { FeedSkeleton } from '../components/FeedSkeleton';
import { GroupIntro } from '../components/GroupIntro';
import { GroupMenu } from '../components/GroupMenu';
import { PostCard } from '../components/PostCard';
import { useGroupQuery } from '../hooks/useGroupQuery';

export function GroupScreen({ route }: ScreenProps<'Group'>): ReactNode {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const { api } = useServices();
  const groupQuery = useGroupQuery(groupId);
  const postsQuery = usePagedQuery({
    queryKey: queryKeys.posts(groupId),
    fetchPage: cursor => fetchPosts(api, groupId, cursor),
  });
  const [menuTarget, setMenuTarget] = useState<MenuTarget>();
  const skeleton = <FeedSkeleton postCount={3} />;

  const feedState = (
    <View style={styles.feedState}>
      <QueryContent query={postsQuery} skeleton={skeleton}>
        {() => (
          <EmptyState
            icon="comment-outline"
            title={t('groups.feed.emptyTitle')}
            message={t('groups.feed.emptyMessage')}
          />
        )}
      </QueryContent>
    </View>
  );

  return (
    <QueryContent query={groupQuery} skeleton={skeleton}>
      {group => (
        <>
          <OfflineBanner savedAtMs={postsQuery.dataUpdatedAt} hasMargin />
          <PagedList
            query={postsQuery}
            data={postsQuery.data}
            keyExtractor={post => post.id}
            ListHeaderComponent={<GroupIntro group={group} />}
            ListEmptyComponent={feedState}
            renderItem={({ item: post }) => (
              <View style={styles.post}>
                <PostCard
                  post={post}
                  canReact={isGroupMember(group)}
                  onOpenMenu={() => setMenuTarget({ type: 'post', content: post })}
                >
                  <FeedComments
                    post={post}
                    canComment={isGroupMember(group)}
                    onOpenMenu={content => setMenuTarget({ type: 'comment', content })}
                  />
                </PostCard>
              </View>
            )}
          />
          <GroupMenu group={group} />
          <ContentMenu group={group} target={menuTarget} onClose={() => setMenuTarget(undefined)} />
        </>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  feedState: { marginHorizontal: -spacing.gutter },
  post: { paddingTop: spacing.md },
});

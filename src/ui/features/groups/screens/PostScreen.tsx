import { fetchPost } from '@data/endpoints/posts';
import { queryKeys } from '@data/query/queryKeys';
import type { Post } from '@sidefoot/api-contract';
import { useQuery } from '@tanstack/react-query';
import { QueryContent } from '@ui/shared/components/QueryContent';
import { useServices } from '@ui/shared/context/ServicesContext';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import type { ReactNode } from 'react';

import { FeedSkeleton } from '../components/FeedSkeleton';
import { PostThread } from '../components/PostThread';
import { useGroupQuery } from '../hooks/useGroupQuery';

function PostInGroup({ post }: { post: Post }): ReactNode {
  const groupQuery = useGroupQuery(post.groupId);
  return (
    <QueryContent query={groupQuery} skeleton={<FeedSkeleton postCount={1} />}>
      {group => <PostThread post={post} group={group} />}
    </QueryContent>
  );
}

export function PostScreen({ route }: ScreenProps<'Post'>): ReactNode {
  const { postId } = route.params;
  const { api } = useServices();
  const postQuery = useQuery({
    queryKey: queryKeys.post(postId),
    queryFn: () => fetchPost(api, postId),
  });
  return (
    <QueryContent query={postQuery} skeleton={<FeedSkeleton postCount={1} />}>
      {post => <PostInGroup key={post.id} post={post} />}
    </QueryContent>
  );
}

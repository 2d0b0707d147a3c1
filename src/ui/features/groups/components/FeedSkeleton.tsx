import { Card } from '@ui/shared/components/Card';
import { Skeleton, SkeletonBlock } from '@ui/shared/components/Skeleton';
import { Row } from '@ui/shared/components/Stack';
import { avatarSizes } from '@ui/shared/theme';
import type { ReactNode } from 'react';

export function FeedSkeleton({ postCount }: { postCount: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: postCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={avatarSizes.medium} height={avatarSizes.medium} radius="full" />
            <SkeletonBlock width="40%" />
          </Row>
          <SkeletonBlock />
          <SkeletonBlock width="70%" />
        </Card>
      ))}
    </Skeleton>
  );
}

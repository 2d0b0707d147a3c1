import { Card } from '@ui/shared/components/Card';
import { Skeleton, SkeletonBlock } from '@ui/shared/components/Skeleton';
import { Row } from '@ui/shared/components/Stack';
import { avatarSizes, sizes } from '@ui/shared/theme';
import type { ReactNode } from 'react';

export function ReportedItemSkeleton({ cardCount }: { cardCount: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={avatarSizes.medium} height={avatarSizes.medium} radius="full" />
            <SkeletonBlock width="45%" />
          </Row>
          <SkeletonBlock />
          <SkeletonBlock width="55%" height={sizes.badge} radius="full" />
        </Card>
      ))}
    </Skeleton>
  );
}

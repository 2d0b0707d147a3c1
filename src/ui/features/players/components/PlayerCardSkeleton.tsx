import { Card } from '@ui/shared/components/Card';
import { Skeleton, SkeletonBlock } from '@ui/shared/components/Skeleton';
import { Column, Row } from '@ui/shared/components/Stack';
import { avatarSizes, sizes, spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';

export function PlayerCardSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card>
        <Row gap="lg">
          <SkeletonBlock width={avatarSizes.large} height={avatarSizes.large} radius="full" />
          <Column gap="sm" isFlexible>
            <SkeletonBlock width="50%" height={spacing.xl} />
            <SkeletonBlock width="65%" />
            <SkeletonBlock width="85%" height={sizes.badge} radius="full" />
          </Column>
        </Row>
      </Card>
    </Skeleton>
  );
}

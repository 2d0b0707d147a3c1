import { Card } from '@ui/shared/components/Card';
import { Skeleton, SkeletonBlock } from '@ui/shared/components/Skeleton';
import { Column, Row } from '@ui/shared/components/Stack';
import { chartSizes, spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';

export function InsightsSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width="45%" />
        <SkeletonBlock width="70%" height={spacing.xxxl} />
        <SkeletonBlock height={chartSizes.barHeight} />
      </Card>
      <Card>
        <SkeletonBlock width="40%" />
        <Row gap="xxl">
          <SkeletonBlock width={chartSizes.ring} height={chartSizes.ring} radius="full" />
          <Column gap="xl" isFlexible>
            <SkeletonBlock />
            <SkeletonBlock />
            <SkeletonBlock />
          </Column>
        </Row>
      </Card>
    </Skeleton>
  );
}

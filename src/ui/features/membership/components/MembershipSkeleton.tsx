import { Card } from '@ui/shared/components/Card';
import { Skeleton, SkeletonBlock } from '@ui/shared/components/Skeleton';
import { Column, Row } from '@ui/shared/components/Stack';
import { sizes, spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';

const BENEFIT_WIDTHS = ['80%', '55%', '75%', '50%', '65%', '70%'] as const;

export function MembershipSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Row gap="md">
        <SkeletonBlock width={sizes.input} height={sizes.input} radius="control" />
        <SkeletonBlock width="45%" height={spacing.xxl} />
      </Row>
      <Card>
        <SkeletonBlock height={spacing.xxxl} />
        <SkeletonBlock width="60%" />
      </Card>
      <Column gap="lg">
        {BENEFIT_WIDTHS.map(width => (
          <SkeletonBlock key={width} width={width} />
        ))}
      </Column>
    </Skeleton>
  );
}

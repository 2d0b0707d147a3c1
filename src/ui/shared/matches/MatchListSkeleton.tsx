import type { ReactNode } from 'react';

import { Card } from '../components/Card';
import { Skeleton, SkeletonBlock } from '../components/Skeleton';
import { Column, Row } from '../components/Stack';
import { sizes, spacing } from '../theme';

const CARD_COUNT = 3;

export function MatchListSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width="35%" height={spacing.lg} />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Row gap="lg">
            <SkeletonBlock width={sizes.button} height={sizes.listRow} />
            <Column gap="sm" isFlexible>
              <SkeletonBlock width="70%" height={spacing.lg} />
              <SkeletonBlock width="50%" />
              <SkeletonBlock width="40%" height={sizes.badge} radius="full" />
              <SkeletonBlock height={sizes.bar} />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

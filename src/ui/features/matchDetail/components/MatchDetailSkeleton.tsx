import { Skeleton, SkeletonBlock } from '@ui/shared/components/Skeleton';
import { sizes, spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';

export function MatchDetailSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width="70%" height={spacing.xxl} />
      <SkeletonBlock width="50%" height={spacing.lg} />
      <SkeletonBlock height={1.5 * sizes.listRow} radius="card" />
      <SkeletonBlock height={2 * sizes.listRow} radius="card" />
      <SkeletonBlock height={4 * sizes.listRow} radius="card" />
    </Skeleton>
  );
}

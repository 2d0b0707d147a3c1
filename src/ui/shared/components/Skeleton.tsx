import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue, type ViewProps } from 'react-native';

import { avatarSizes, radii, sizes, spacing, useTheme } from '../theme';
import { CardGroup } from './Card';
import { Column, Row } from './Stack';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: keyof typeof radii;
}

export function SkeletonBlock({
  width = '100%',
  height = spacing.md,
  radius = 'small',
}: SkeletonBlockProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{ width, height, borderRadius: radii[radius], backgroundColor: colors.surfaceRaised }}
    />
  );
}

/** Groups skeleton blocks, with the screen gutter, into one element that is announced as loading. */
export function Skeleton({ children, style }: Pick<ViewProps, 'children' | 'style'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      gap="md"
      style={[styles.skeleton, style]}
    >
      {children}
    </Column>
  );
}

/** The skeleton of a CardGroup of ListRows. */
export function RowListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  return (
    <Skeleton>
      <CardGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <SkeletonBlock width={avatarSizes.small} height={avatarSizes.small} radius="full" />
            <Column gap="sm" isFlexible>
              <SkeletonBlock width="55%" />
              <SkeletonBlock width="35%" />
            </Column>
          </Row>
        ))}
      </CardGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: spacing.gutter },
  row: { height: sizes.listRow, paddingHorizontal: spacing.lg },
});

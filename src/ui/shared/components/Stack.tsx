import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...viewProps }: StackProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[gap && { gap: spacing[gap] }, isFlexible && styles.flexible, style]}
    />
  );
}

/** Centers its children vertically. */
export function Row({
  gap = 'sm',
  wraps,
  style,
  ...stackProps
}: StackProps & { wraps?: boolean }): ReactNode {
  return <Column {...stackProps} gap={gap} style={[styles.row, wraps && styles.wrapping, style]} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});

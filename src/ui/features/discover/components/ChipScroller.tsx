import { spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

/** One row of chips that scrolls sideways under the screen gutter. */
export function ChipScroller({
  contentContainerStyle,
  children,
}: Pick<ScrollViewProps, 'contentContainerStyle' | 'children'>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollsToTop={false}
      style={styles.scroller}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter },
});

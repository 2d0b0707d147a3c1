import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { sizes, spacing } from '../theme';

/** A screen's scrolling content of bounded length, with the screen gutter. */
export function ScreenScrollView(props: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The bottom padding clears the home indicator and Android's navigation bar.
  content: { gap: spacing.md, padding: spacing.gutter, paddingBottom: sizes.listRow },
});

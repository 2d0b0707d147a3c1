import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Column } from './Stack';

/** Controls that stay in place above a scrolling list. */
export function Toolbar({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column gap="sm" style={styles.toolbar}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { sizes } from '../theme';

/** A screen that holds one message. It scrolls when a large font needs the room. */
export function CenteredScreen({ children }: { children: ReactNode }): ReactNode {
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: sizes.listRow,
  },
});

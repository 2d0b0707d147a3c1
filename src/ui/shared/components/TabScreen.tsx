import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fontScales, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Column, Row } from './Stack';

interface TabScreenProps {
  title: string;
  /** Bordered icon buttons. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen in the tab bar: a large title with actions, above the content. */
export function TabScreen({ title, actions, children }: TabScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Column isFlexible style={{ paddingTop: insets.top }}>
      <Row style={styles.header}>
        <AppText
          role="heading"
          variant="title"
          maxFontSizeMultiplier={fontScales.compact}
          isFlexible
        >
          {title}
        </AppText>
        {actions}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.listRow,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});

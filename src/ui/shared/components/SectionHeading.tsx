import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Stack';

interface SectionHeadingProps {
  title: string;
  /** Follows the title, such as a date or a count. */
  detail?: string;
  /** Sits at the end of the line. */
  note?: string;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({ title, detail, note, style }: SectionHeadingProps): ReactNode {
  return (
    <Row wraps style={[styles.heading, style]}>
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      <AppText variant="label" color="textSecondary" style={styles.detail}>
        {detail}
      </AppText>
      {note !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'baseline', rowGap: 0 },
  detail: { flexGrow: 1 },
});

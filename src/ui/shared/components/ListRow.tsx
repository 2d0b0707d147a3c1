import type { ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions } from 'react-native';

import { sizes, spacing, typography } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

/** `trailing` moves below the text rather than leave it less room than this. */
const MIN_TEXT_WIDTH = 80;

export interface ListRowProps {
  title: string;
  /** Continues the title in regular weight. */
  titleSuffix?: string;
  subtitle?: string;
  icon?: IconName;
  /** Shown instead of an icon, such as an Avatar. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Marks a row that opens another screen. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

/** A row of a CardGroup. */
export function ListRow({
  title,
  titleSuffix,
  subtitle,
  icon,
  leading,
  trailing,
  hasChevron,
  isDestructive,
  isDisabled,
  onPress,
}: ListRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const content = (
    <Row gap="md" style={styles.row}>
      {icon ? (
        <Icon name={icon} size="large" color={isDestructive ? 'danger' : 'primary'} />
      ) : (
        leading
      )}
      <Row gap="md" wraps isFlexible style={styles.body}>
        <Column style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
            {title}
            {titleSuffix ? <Text style={styles.titleSuffix}>{titleSuffix}</Text> : null}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </Column>
        {trailing}
      </Row>
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </Row>
  );
  return onPress ? (
    <Touchable disabled={isDisabled} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.listRow, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  body: { rowGap: spacing.xs },
  // With flexShrink, Yoga would ignore the flexBasis of the row's only flexible child.
  text: { flexGrow: 1, maxWidth: '100%' },
  titleSuffix: { fontWeight: typography.body.fontWeight },
});

import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { sizes, spacing, typography } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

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
  const content = (
    <Row gap="md" style={styles.row}>
      {icon ? (
        <Icon name={icon} size="large" color={isDestructive ? 'danger' : 'primary'} />
      ) : (
        leading
      )}
      <Column isFlexible>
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
  titleSuffix: { fontWeight: typography.body.fontWeight },
});

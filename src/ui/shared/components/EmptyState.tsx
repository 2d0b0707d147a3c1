import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing, TONES, useTheme, type Tone } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

/** At the default font scale. In a shorter window, the full padding pushes the action out of view. */
const MIN_HEIGHT_FOR_FULL_PADDING = 640;

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  tone = 'success',
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_HEIGHT_FOR_FULL_PADDING;
  return (
    <Column
      gap={isCompact ? 'md' : 'lg'}
      style={[styles.container, isCompact && styles.compactContainer]}
    >
      <View
        style={[
          styles.illustration,
          isCompact && styles.compactIllustration,
          { backgroundColor: colors[background] },
        ]}
      >
        <Icon name={icon} size="illustration" color={foreground} />
      </View>
      <Column gap="xs">
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        )}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xxxl,
  },
  illustration: {
    paddingHorizontal: spacing.xxxl,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
  },
  compactContainer: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  compactIllustration: { paddingVertical: spacing.sm },
});

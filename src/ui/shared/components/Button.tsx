import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { radii, sizes, spacing, TONES, useTheme, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'danger' | 'text';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { foreground: ColorName; background?: ColorName; border?: ColorName }
> = {
  primary: TONES.primary,
  secondary: { ...TONES.neutral, border: 'border' },
  outline: { foreground: 'text', border: 'inactive' },
  danger: TONES.danger,
  text: { foreground: 'primary' },
};

export interface ButtonProps {
  label: string;
  /** Replaces the label for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconName | ReactElement;
  /** For buttons inside a row or a card. */
  isCompact?: boolean;
  /** Shows progress and ignores taps. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button while the app is offline. */
  requiresNetwork?: boolean;
  onPress: () => void;
}

export function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  requiresNetwork,
  onPress,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { foreground, background, border } = VARIANT_COLORS[variant];
  const iconElement = typeof icon === 'string' ? <Icon name={icon} color={foreground} /> : icon;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || (requiresNetwork && !isOnline)}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
      ]}
      onPress={isLoading ? undefined : () => onPress()}
    >
      {isLoading ? <ActivityIndicator color={colors[foreground]} /> : iconElement}
      <AppText variant={isCompact ? 'tab' : 'bodyStrong'} color={foreground} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
});

import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function Chip({
  label,
  accessibilityLabel = label,
  role = 'button',
  icon,
  trailingIcon,
  isSelected = false,
  style,
  onPress,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={spacing.xs}
      style={[styles.chip, isSelected && styles.selected, style]}
      onPress={() => onPress()}
    >
      {icon && <Icon name={icon} size="small" color={color} />}
      <AppText variant="label" color={color}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size="small" color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

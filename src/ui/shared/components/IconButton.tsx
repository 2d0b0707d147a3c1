import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { createThemedStyles, radii, sizes, useTheme, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  isBordered?: boolean;
  /** Shows progress and ignores taps. */
  isLoading?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  isBordered,
  isLoading,
  isDisabled,
  onPress,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      style={[styles.button, isBordered && styles.bordered]}
      onPress={isLoading ? undefined : () => onPress()}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon name={icon} size="large" color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bordered: {
    width: sizes.iconButton,
    height: sizes.iconButton,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

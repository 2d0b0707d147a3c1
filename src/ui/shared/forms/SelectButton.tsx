import type { ReactNode } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { fontScales } from '../theme';
import { useInputStyles } from './inputStyles';

interface SelectButtonProps {
  /** Read by screen readers before the value. */
  label: string;
  value: string | undefined;
  placeholder?: string;
  icon: IconName;
  trailingIcon?: IconName;
  isInvalid?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function SelectButton({
  label,
  value,
  placeholder,
  icon,
  trailingIcon,
  isInvalid,
  onPress,
}: SelectButtonProps): ReactNode {
  const styles = useInputStyles();
  const maxLineCount = useWindowDimensions().fontScale > fontScales.compact ? 2 : 1;
  const text = value ?? placeholder;

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      style={[styles.box, isInvalid && styles.invalid]}
      onPress={openPicker}
    >
      <Icon name={icon} color="primary" />
      <AppText color={value ? 'text' : 'textSecondary'} numberOfLines={maxLineCount} isFlexible>
        {text}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color="textSecondary" />}
    </Touchable>
  );
}

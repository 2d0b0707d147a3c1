import { AppleButton } from '@invertase/react-native-apple-authentication';
import type { AppleButtonProps } from '@ui/shared/context/NativeViewsContext';
import { radii, sizes, useTheme } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export function NativeAppleButton({ onPress }: AppleButtonProps): ReactNode {
  const { isDark } = useTheme();
  return (
    <AppleButton
      buttonType={AppleButton.Type.CONTINUE}
      buttonStyle={isDark ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
      cornerRadius={radii.button}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ button: { width: '100%', height: sizes.button } });

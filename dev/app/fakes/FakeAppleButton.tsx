import { AppText } from '@ui/shared/components/AppText';
import { Icon } from '@ui/shared/components/Icon';
import { Touchable } from '@ui/shared/components/Touchable';
import type { AppleButtonProps } from '@ui/shared/context/NativeViewsContext';
import { createThemedStyles, radii, sizes, spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';

export function FakeAppleButton({ onPress }: AppleButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label="Continue with Apple" style={styles.button} onPress={onPress}>
      <Icon name="apple" color="surface" />
      <AppText variant="bodyStrong" color="surface">
        Continue with Apple
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    height: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.text,
  },
}));

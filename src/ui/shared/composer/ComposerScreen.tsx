import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '../components/Stack';
import { createThemedStyles, spacing } from '../theme';

interface ComposerScreenProps {
  footer: ReactNode;
  children: ReactNode;
}

/** A list above a footer that stays clear of the home indicator and the keyboard. */
export function ComposerScreen({ footer, children }: ComposerScreenProps): ReactNode {
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  // The library reports the keyboard's height as a negative offset.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const spacerStyle = useAnimatedStyle(() => ({
    height: Math.max(bottomInset, -keyboardOffset.value),
  }));

  return (
    <Column isFlexible>
      <Column isFlexible>{children}</Column>
      <View style={styles.footer}>
        <Column gap="sm">{footer}</Column>
        <Animated.View style={spacerStyle} />
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

import type { ReactNode } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

/** Takes the keyboard's height. Neither iOS nor edge-to-edge Android resizes the window for it. */
export function KeyboardSpacer({ minHeight = 0 }: { minHeight?: number }): ReactNode {
  // The library reports the keyboard's height as a negative offset.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ height: Math.max(minHeight, -keyboardOffset.value) }));
  return <Animated.View style={style} />;
}

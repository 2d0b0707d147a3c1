import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../theme';
import { AppText } from './AppText';

interface ActionBarProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  hint?: string;
}

/** Pins a screen's primary action above the home indicator and the keyboard. */
export function ActionBar({ hint, children, onLayout }: ActionBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]} onLayout={onLayout}>
        {hint !== undefined && (
          <AppText variant="caption" color="textSecondary" aria-live="polite" isCentered>
            {hint}
          </AppText>
        )}
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

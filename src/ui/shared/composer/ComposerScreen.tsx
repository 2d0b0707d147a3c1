import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardSpacer } from '../components/KeyboardSpacer';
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

  return (
    <Column isFlexible>
      <Column isFlexible>{children}</Column>
      <View style={styles.footer}>
        <Column gap="sm">{footer}</Column>
        <KeyboardSpacer minHeight={bottomInset} />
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

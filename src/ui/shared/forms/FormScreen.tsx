import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ActionBar } from '../components/ActionBar';
import { Button } from '../components/Button';
import { OfflineBanner } from '../components/OfflineBanner';
import { spacing } from '../theme';

interface FormScreenProps {
  submitLabel: string;
  /** Shown above the submit button. */
  submitHint?: string;
  isSubmitting: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

/** A scrolling form whose focused input and submit button stay above the keyboard. */
export function FormScreen({
  submitLabel,
  submitHint,
  isSubmitting,
  onSubmit,
  children,
}: FormScreenProps): ReactNode {
  const [actionBarHeight, setActionBarHeight] = useState(0);
  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={actionBarHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <OfflineBanner />
        {children}
      </KeyboardAwareScrollView>
      <ActionBar
        hint={submitHint}
        onLayout={event => setActionBarHeight(event.nativeEvent.layout.height)}
      >
        <Button label={submitLabel} isLoading={isSubmitting} requiresNetwork onPress={onSubmit} />
      </ActionBar>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { padding: spacing.gutter, gap: spacing.lg },
});

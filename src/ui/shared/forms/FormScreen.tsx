import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ActionBar } from '../components/ActionBar';
import { Button } from '../components/Button';
import { OfflineBanner } from '../components/OfflineBanner';
import { spacing } from '../theme';
import { InvalidFieldsContext, measureTopmostOffset } from './invalidFields';

interface FormScreenProps {
  submitLabel: string;
  /** Shown above the submit button. */
  submitHint?: string;
  isDestructive?: boolean;
  isSubmitDisabled?: boolean;
  isSubmitting: boolean;
  onSubmit: () => Promise<void> | void;
  children: ReactNode;
}

/** A scrolling form whose focused input and submit button stay above the keyboard. A failed submit scrolls to the first error. */
export function FormScreen({
  submitLabel,
  submitHint,
  isDestructive,
  isSubmitDisabled,
  isSubmitting,
  onSubmit,
  children,
}: FormScreenProps): ReactNode {
  const [actionBarHeight, setActionBarHeight] = useState(0);
  const [invalidFields] = useState(() => new Set<View>());
  const [submitCount, setSubmitCount] = useState(0);
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);

  async function submitForm(): Promise<void> {
    await onSubmit();
    setSubmitCount(count => count + 1);
  }

  // An effect, because the fields must first render the errors of this submit.
  useEffect(() => {
    if (invalidFields.size > 0 && contentRef.current) {
      void measureTopmostOffset(invalidFields, contentRef.current).then(offset =>
        scrollViewRef.current?.scrollTo({ y: offset - spacing.gutter }),
      );
    }
  }, [invalidFields, submitCount]);

  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={actionBarHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} style={styles.content}>
          <OfflineBanner />
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
        </View>
      </KeyboardAwareScrollView>
      <ActionBar
        hint={submitHint}
        onLayout={event => setActionBarHeight(event.nativeEvent.layout.height)}
      >
        <Button
          label={submitLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isSubmitting}
          isDisabled={isSubmitDisabled}
          requiresNetwork
          onPress={submitForm}
        />
      </ActionBar>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { padding: spacing.gutter, gap: spacing.lg },
});

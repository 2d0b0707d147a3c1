import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { spacing } from '../theme';
import { useInvalidFieldRef } from './invalidFields';

export interface FormFieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

export function FormField({
  label,
  hint,
  error,
  children,
}: FormFieldProps & { children: ReactNode }): ReactNode {
  const message = error ?? hint;
  const fieldRef = useInvalidFieldRef(error !== undefined);
  return (
    <View ref={fieldRef} style={styles.field}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {children}
      {message !== undefined && (
        <AppText
          variant="caption"
          color={error ? 'danger' : 'textSecondary'}
          role={error ? 'alert' : undefined}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });

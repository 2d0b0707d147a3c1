import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertText } from '../components/AlertText';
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
  const fieldRef = useInvalidFieldRef(error !== undefined);
  return (
    <View ref={fieldRef} style={styles.field}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {children}
      {error !== undefined && (
        <AlertText variant="caption" color="danger">
          {error}
        </AlertText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });

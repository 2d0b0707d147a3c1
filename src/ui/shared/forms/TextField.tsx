import { useState, type ReactNode } from 'react';
import { useController, type FieldValues, type UseControllerProps } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '../theme';
import { FormField, type FormFieldProps } from './FormField';
import { useInputStyles } from './inputStyles';

type TextFieldProps<Values extends FieldValues> = Pick<
  UseControllerProps<Values>,
  'control' | 'name' | 'rules'
> &
  Omit<FormFieldProps, 'error'> &
  Omit<TextInputProps, 'value' | 'onChangeText' | 'onFocus' | 'onBlur'>;

/** A labelled text input that is bound to a react-hook-form field. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  rules,
  label,
  hint,
  style,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const { colors } = useTheme();
  const styles = useInputStyles();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules });
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FormField label={label} hint={hint} error={fieldState.error?.message}>
      <View style={[styles.box, isFocused && styles.focused, fieldState.invalid && styles.invalid]}>
        <TextInput
          {...inputProps}
          ref={ref}
          aria-label={label}
          value={value}
          placeholderTextColor={colors.textSecondary}
          style={[styles.text, inputProps.multiline && styles.multiline, style]}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
    </FormField>
  );
}

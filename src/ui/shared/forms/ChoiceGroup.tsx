import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../components/Chip';
import { sizes, spacing } from '../theme';

interface ChoiceGroupProps<Value> {
  label: string;
  choices: { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Chips of which exactly one is selected. They fill the width, and wrap when needed. */
export function ChoiceGroup<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map(choice => (
        <Chip
          key={choice.value}
          role="radio"
          label={choice.label}
          accessibilityLabel={choice.accessibilityLabel}
          isSelected={choice.value === value}
          style={styles.choice}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: { flexGrow: 1, minHeight: sizes.input },
});

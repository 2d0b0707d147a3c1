import type { ReactNode } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';

import { Chip } from '../components/Chip';
import { Row } from '../components/Stack';
import { sizes } from '../theme';

interface MultipleChoiceGroupProps<Value> {
  /** Labels the first chip, which stands for an empty selection. */
  anyLabel: string;
  choices: { value: Value; label: string; accessibilityLabel?: string }[];
  minChipWidth: DimensionValue;
  values: Value[];
  /** Receives the values in the order of `choices`. */
  onChange: (values: Value[]) => void;
}

export function MultipleChoiceGroup<Value extends number>({
  anyLabel,
  choices,
  minChipWidth,
  values,
  onChange,
}: MultipleChoiceGroupProps<Value>): ReactNode {
  const style = [styles.choice, { minWidth: minChipWidth }];

  function toggleValue(toggledValue: Value): void {
    const isSelected = (value: Value): boolean =>
      value === toggledValue ? !values.includes(value) : values.includes(value);
    onChange(choices.map(choice => choice.value).filter(isSelected));
  }

  return (
    <Row wraps>
      <Chip
        role="checkbox"
        label={anyLabel}
        isSelected={values.length === 0}
        style={style}
        onPress={() => onChange([])}
      />
      {choices.map(({ value, ...labels }) => (
        <Chip
          key={value}
          {...labels}
          role="checkbox"
          isSelected={values.includes(value)}
          style={style}
          onPress={() => toggleValue(value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1, minHeight: sizes.input } });

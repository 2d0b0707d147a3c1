import DateTimePicker from '@react-native-community/datetimepicker';
import { Button } from '@ui/shared/components/Button';
import { Sheet } from '@ui/shared/components/Sheet';
import type { DateTimePickerProps } from '@ui/shared/context/NativeViewsContext';
import { useTheme } from '@ui/shared/theme';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

function PickerContent({
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [value, setValue] = useState(initialValue);
  return (
    <>
      <DateTimePicker
        mode={mode === 'time' ? 'time' : 'date'}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        accentColor={colors.primary}
        style={styles.picker}
        onValueChange={(_event, nextValue) => setValue(nextValue)}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(value)} />
    </>
  );
}

export function IosDateTimePicker(props: DateTimePickerProps): ReactNode {
  return (
    <Sheet
      isOpen={props.isOpen}
      title={props.title}
      isContentDraggable={false}
      onClose={props.onClose}
    >
      <PickerContent {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

import {
  parseCalendarDate,
  parseTimeOfDay,
  toCalendarDate,
  toTimeOfDay,
  type CalendarDate,
} from '@domain/dates';
import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues, type UseControllerProps } from 'react-hook-form';

import { useNativeViews, type DateTimePickerProps } from '../context/NativeViewsContext';
import { useServices } from '../context/ServicesContext';
import { useFormatters } from '../hooks/useFormatters';
import { FormField, type FormFieldProps } from './FormField';
import { SelectButton } from './SelectButton';

interface DateTimeFieldProps<Values extends FieldValues>
  extends
    Pick<UseControllerProps<Values>, 'control' | 'name' | 'rules'>,
    Omit<FormFieldProps, 'error'> {
  mode: DateTimePickerProps['mode'];
  placeholder?: string;
  /** Where the picker opens while the field is empty. The default is the current time. */
  defaultPickerValue?: Date;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

/** Opens the platform's picker. The value is a TimeOfDay in time mode, and otherwise a CalendarDate. */
export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  rules,
  label,
  hint,
  mode,
  placeholder,
  defaultPickerValue,
  minimumDate,
  maximumDate,
}: DateTimeFieldProps<Values>): ReactNode {
  const { clock } = useServices();
  const { DateTimePicker } = useNativeViews();
  const { formatDate, formatTime } = useFormatters();
  const { field, fieldState } = useController({ control, name, rules });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const value: string | undefined = field.value;
  const isTime = mode === 'time';
  const parseValue = isTime ? parseTimeOfDay : parseCalendarDate;
  const formatValue = {
    time: formatTime,
    date: formatDate,
    birthDate: (date: CalendarDate) => format(parseCalendarDate(date), 'MMMM d, yyyy'),
  }[mode];

  function confirmValue(date: Date): void {
    setIsPickerOpen(false);
    field.onChange(isTime ? toTimeOfDay(date) : toCalendarDate(date));
  }

  return (
    <FormField label={label} hint={hint} error={fieldState.error?.message}>
      <SelectButton
        label={label}
        value={value && formatValue(value)}
        placeholder={placeholder}
        icon={isTime ? 'clock-outline' : 'calendar-blank-outline'}
        isInvalid={fieldState.invalid}
        onPress={() => setIsPickerOpen(true)}
      />
      <DateTimePicker
        isOpen={isPickerOpen}
        mode={mode}
        title={label}
        initialValue={value ? parseValue(value) : (defaultPickerValue ?? clock.now())}
        minimumDate={minimumDate ? parseCalendarDate(minimumDate) : undefined}
        maximumDate={maximumDate ? parseCalendarDate(maximumDate) : undefined}
        onConfirm={confirmValue}
        onClose={() => setIsPickerOpen(false)}
      />
    </FormField>
  );
}

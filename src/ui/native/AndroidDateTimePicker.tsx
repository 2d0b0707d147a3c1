import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { DateTimePickerProps } from '@ui/shared/context/NativeViewsContext';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useEffect, useEffectEvent } from 'react';

/** Opens Android's own dialog, and renders nothing. */
export function AndroidDateTimePicker({
  isOpen,
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onClose,
}: DateTimePickerProps): null {
  const { deviceLocale, errorReporter } = useServices();

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: mode === 'time' ? 'time' : 'date',
      display: mode === 'birthDate' ? 'spinner' : 'default',
      is24Hour: deviceLocale.uses24HourClock(),
      value: initialValue,
      minimumDate,
      maximumDate,
      onValueChange: (_event, value) => onConfirm(value),
      onDismiss: onClose,
      onError(error) {
        errorReporter.reportError(error);
        onClose();
      },
    });
  });

  useEffect(() => {
    if (isOpen) {
      openDialog();
    }
  }, [isOpen]);

  return null;
}

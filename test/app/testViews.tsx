import { NativeRemoteImage } from '@ui/native/NativeRemoteImage';
import type { DateTimePickerProps, NativeViews } from '@ui/shared/context/NativeViewsContext';
import { View } from 'react-native';

/** A test picks a value with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)`. */
function TestDateTimePicker(props: DateTimePickerProps) {
  return props.isOpen && <View testID="date-time-picker" {...props} />;
}

export const testViews: NativeViews = {
  DateTimePicker: TestDateTimePicker,
  RemoteImage: NativeRemoteImage,
};

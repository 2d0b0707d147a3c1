import { NativeRemoteImage } from '@ui/native/NativeRemoteImage';
import type { DateTimePickerProps, NativeViews } from '@ui/shared/context/NativeViewsContext';
import { View } from 'react-native';

import { FakeAppleButton } from '../../dev/app/fakes/FakeAppleButton';

/** A test picks a value with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)`. */
function TestDateTimePicker(props: DateTimePickerProps) {
  return props.isOpen && <View testID="date-time-picker" {...props} />;
}

export const testViews: NativeViews = {
  AppleButton: FakeAppleButton,
  DateTimePicker: TestDateTimePicker,
  RemoteImage: NativeRemoteImage,
};

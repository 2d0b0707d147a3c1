import type { NativeViews } from '@ui/shared/context/NativeViewsContext';
import { Platform } from 'react-native';
import Config from 'react-native-config';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { GoogleMapView } from './GoogleMapView';
import { IosDateTimePicker } from './IosDateTimePicker';
import { NativeAppleButton } from './NativeAppleButton';
import { NativeRemoteImage } from './NativeRemoteImage';

export const nativeViews: NativeViews = {
  AppleButton: NativeAppleButton,
  DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  // Google's map crashes the app when it mounts without a key.
  MapView: Config.GOOGLE_MAPS_API_KEY ? GoogleMapView : undefined,
  RemoteImage: NativeRemoteImage,
};

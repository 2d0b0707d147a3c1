import type { ComponentType } from 'react';
import type { ImageProps } from 'react-native';

import type { MapViewProps } from '../maps/MapViewProps';
import { createRequiredContext } from './createRequiredContext';

/** Every Date here is read by its fields in the device's time zone. */
export interface DateTimePickerProps {
  isOpen: boolean;
  /** birthDate is a date picker in which a distant year is quick to reach. */
  mode: 'date' | 'birthDate' | 'time';
  title: string;
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onClose: () => void;
}

/** An image whose request carries an Authorization header. */
export interface RemoteImageProps extends Pick<ImageProps, 'resizeMode' | 'style'> {
  uri: string;
  authorization: string;
  onError: () => void;
}

export interface AppleButtonProps {
  onPress: () => void;
}

/** Views that need native code. An entry point supplies them. */
export interface NativeViews {
  /** The system's "Continue with Apple" button. */
  AppleButton: ComponentType<AppleButtonProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Absent in a build without a Google Maps API key. */
  MapView?: ComponentType<MapViewProps>;
  RemoteImage: ComponentType<RemoteImageProps>;
}

export const [NativeViewsContext, useNativeViews] =
  createRequiredContext<NativeViews>('NativeViewsContext');

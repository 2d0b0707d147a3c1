import type { DeviceLocale } from '@domain/DeviceLocale';
import { uses24HourClock, usesMetricSystem } from 'react-native-localize';

export const deviceLocale: DeviceLocale = {
  uses24HourClock,
  usesMetricSystem,
  getUtcOffsetMinutes: instant => -instant.getTimezoneOffset(),
};

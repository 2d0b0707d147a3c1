import type { DeviceLocation, PositionFailure } from '@domain/DeviceLocation';
import Geolocation, { type GeolocationError } from '@react-native-community/geolocation';
import { Platform } from 'react-native';

const TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 10 * 60_000;

function toPositionFailure(error: GeolocationError): PositionFailure {
  switch (error.code) {
    case error.PERMISSION_DENIED:
      return 'denied';
    case error.TIMEOUT:
      return 'timeout';
    default:
      // POSITION_UNAVAILABLE means that no provider is enabled on Android, and no signal on iOS.
      return Platform.OS === 'android' ? 'servicesOff' : 'timeout';
  }
}

export const deviceLocation: DeviceLocation = {
  getCurrentPosition() {
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
      locationProvider: 'android',
    });
    return new Promise(resolve =>
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ position: { lat: coords.latitude, lon: coords.longitude } }),
        error => resolve({ failure: toPositionFailure(error) }),
        { enableHighAccuracy: false, timeout: TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
      ),
    );
  },
};

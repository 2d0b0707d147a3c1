import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import { deviceLocation } from './deviceLocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

it('maps a position', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 45.5, longitude: -122.6, accuracy: 2000 } }),
  );

  expect(await deviceLocation.getCurrentPosition()).toEqual({
    position: { lat: 45.5, lon: -122.6 },
  });
});

it.each([
  ['PERMISSION_DENIED', 'denied'],
  ['POSITION_UNAVAILABLE', Platform.select({ ios: 'timeout', android: 'servicesOff' })],
  ['TIMEOUT', 'timeout'],
])('maps %s to %s', async (codeName, expectedFailure) => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code: ERROR_CODES[codeName], ...ERROR_CODES }),
  );

  expect(await deviceLocation.getCurrentPosition()).toEqual({ failure: expectedFailure });
});

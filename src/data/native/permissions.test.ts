import { Platform } from 'react-native';
import { check, checkNotifications, request, requestNotifications } from 'react-native-permissions';

import { permissions } from './permissions';
import NativeLocationServices from './specs/NativeLocationServices';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('./specs/NativeLocationServices', () => ({ areServicesEnabled: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
])('maps the native status %s to %s', async (nativeStatus, expectedStatus) => {
  check.mockResolvedValueOnce(nativeStatus);

  expect(await permissions.checkPermission('camera')).toBe(expectedStatus);
});

it('requests foreground location only', async () => {
  await permissions.requestPermission('location');

  expect(request).toHaveBeenCalledWith(
    Platform.select({
      ios: 'ios.permission.LOCATION_WHEN_IN_USE',
      android: 'android.permission.ACCESS_COARSE_LOCATION',
    }),
  );
});

it('grants photos without a prompt', async () => {
  expect(await permissions.requestPermission('photos')).toBe('granted');
  expect(request).not.toHaveBeenCalled();
});

it.each([
  [true, 'blocked'],
  [false, 'unavailable'],
])('maps blocked location with areServicesEnabled=%s to %s', async (isEnabled, expectedStatus) => {
  request.mockResolvedValueOnce('blocked');
  NativeLocationServices.areServicesEnabled.mockResolvedValueOnce(isEnabled);

  expect(await permissions.requestPermission('location')).toBe(expectedStatus);
});

it('reports blocked notifications until they are enabled in the system settings', async () => {
  requestNotifications.mockResolvedValueOnce({ status: 'blocked' });
  await permissions.requestPermission('notifications');
  checkNotifications
    .mockResolvedValueOnce({ status: Platform.select({ ios: 'blocked', android: 'denied' }) })
    .mockResolvedValueOnce({ status: 'granted' });

  expect(await permissions.checkPermission('notifications')).toBe('blocked');
  expect(await permissions.checkPermission('notifications')).toBe('granted');
});

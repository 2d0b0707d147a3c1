import type { PermissionName, Permissions, PermissionStatus } from '@domain/Permissions';
import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
} from 'react-native-permissions';

const NATIVE_PERMISSIONS =
  Platform.OS === 'ios'
    ? { location: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE, camera: PERMISSIONS.IOS.CAMERA }
    : { location: PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION, camera: PERMISSIONS.ANDROID.CAMERA };

async function getStatus(
  name: PermissionName,
  getNativeStatus: typeof check,
  getNotificationStatus: typeof checkNotifications,
): Promise<PermissionStatus> {
  // The system's photo picker needs no permission: it hands over only what the user picks.
  if (name === 'photos') {
    return 'granted';
  }
  const status =
    name === 'notifications'
      ? (await getNotificationStatus()).status
      : await getNativeStatus(NATIVE_PERMISSIONS[name]);
  return status === 'limited' ? 'granted' : status;
}

export const permissions: Permissions = {
  checkPermission: name => getStatus(name, check, checkNotifications),
  requestPermission: name =>
    getStatus(name, request, () => requestNotifications(['alert', 'badge', 'sound'])),
  openSystemSettings: () => openSettings('application'),
};

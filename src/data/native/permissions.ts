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

import NativeLocationServices from './specs/NativeLocationServices';

const NATIVE_PERMISSIONS =
  Platform.OS === 'ios'
    ? { location: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE, camera: PERMISSIONS.IOS.CAMERA }
    : { location: PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION, camera: PERMISSIONS.ANDROID.CAMERA };

const lastRequestResults: Partial<Record<PermissionName, PermissionStatus>> = {};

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
  // iOS also reports `blocked` while Location Services are off for all apps.
  if (name === 'location' && status === 'blocked' && NativeLocationServices) {
    return (await NativeLocationServices.areServicesEnabled()) ? 'blocked' : 'unavailable';
  }
  return status === 'limited' ? 'granted' : status;
}

export const permissions: Permissions = {
  async checkPermission(name) {
    const status = await getStatus(name, check, checkNotifications);
    // On Android only a request reports `blocked`. A check reports the same state as `denied`.
    const wasBlocked = Platform.OS === 'android' && lastRequestResults[name] === 'blocked';
    return status === 'denied' && wasBlocked ? 'blocked' : status;
  },
  async requestPermission(name) {
    const status = await getStatus(name, request, () =>
      requestNotifications(['alert', 'badge', 'sound']),
    );
    lastRequestResults[name] = status;
    return status;
  },
  openSystemSettings: () => openSettings('application'),
};

export const PERMISSION_NAMES = ['location', 'camera', 'photos', 'notifications'] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** denied can be requested again; blocked can be changed only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface Permissions {
  /** Never shows a prompt. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}

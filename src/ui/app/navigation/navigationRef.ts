import { createNavigationContainerRef } from '@react-navigation/native';
import { isRouteAtPath } from '@ui/shared/navigation/deepLinks';
import type { RootStackParamList } from '@ui/shared/navigation/routes';

/** For navigating from outside a screen. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();

export function isPathOnScreen(path: string): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return route !== undefined && isRouteAtPath(route, path);
}

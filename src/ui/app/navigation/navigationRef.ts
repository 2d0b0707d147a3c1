import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParamList } from '@ui/shared/navigation/routes';

/** For navigating from outside a screen. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();

import type { AppServices } from '@data/appServices';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Tells TanStack Query when the app is online and in the foreground, so that it refetches then. */
export function useQueryManagers({ connectivityMonitor }: AppServices): void {
  useEffect(
    () => connectivityMonitor.startMonitoring(isOnline => onlineManager.setOnline(isOnline)),
    [connectivityMonitor],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}

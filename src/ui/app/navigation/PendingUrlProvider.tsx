import { createRequiredContext } from '@ui/shared/context/createRequiredContext';
import { useServices } from '@ui/shared/context/ServicesContext';
import { createDeepLinkAction, getDeepLinkPath, getWebLink } from '@ui/shared/navigation/deepLinks';
import { useEffect, useState, type ReactNode } from 'react';
import { Linking } from 'react-native';

import { isPathOnScreen, navigationRef } from './navigationRef';

type PendingUrlState = [pendingUrl: string | null, setPendingUrl: (url: string | null) => void];

const [PendingUrlContext, usePendingUrl] =
  createRequiredContext<PendingUrlState>('PendingUrlContext');

/** Holds the URL of a link or a tapped notification through startup, sign-in and profile setup. */
export function PendingUrlProvider({ children }: { children: ReactNode }): ReactNode {
  const { apiUrl, errorReporter, push } = useServices();
  const state = useState<string | null>(null);
  const [, setPendingUrl] = state;

  useEffect(() => {
    async function readLaunchUrl(): Promise<void> {
      const url = await Linking.getInitialURL();
      if (url) {
        setPendingUrl(url);
      }
    }
    readLaunchUrl().catch(errorReporter.reportError);
    const subscription = Linking.addEventListener('url', ({ url }) => setPendingUrl(url));
    return () => subscription.remove();
  }, [errorReporter, setPendingUrl]);

  useEffect(
    () => push.onNotificationOpen(path => setPendingUrl(getWebLink(path, apiUrl))),
    [apiUrl, push, setPendingUrl],
  );

  return <PendingUrlContext value={state}>{children}</PendingUrlContext>;
}

/** Call it from the navigator that holds the linked screens. */
export function useOpenPendingUrl(): void {
  const { apiUrl } = useServices();
  const [pendingUrl, setPendingUrl] = usePendingUrl();

  useEffect(() => {
    if (pendingUrl === null) {
      return;
    }
    const path = getDeepLinkPath(pendingUrl, apiUrl);
    const action = path && createDeepLinkAction(path);
    if (action && !isPathOnScreen(path)) {
      navigationRef.dispatch(action);
    }
    setPendingUrl(null);
  }, [apiUrl, pendingUrl, setPendingUrl]);
}

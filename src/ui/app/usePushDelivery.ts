import type { AppServices } from '@data/appServices';
import { pollPushMessages } from '@data/endpoints/notifications';
import { ignoreRequestFailure, syncPushRegistration } from '@data/pushDelivery';
import type { PushMessage } from '@sidefoot/api-contract';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useIsForeground } from '@ui/shared/hooks/useIsForeground';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import { usePermission } from '@ui/shared/hooks/usePermission';
import { useEffect } from 'react';

import { isPathOnScreen } from './navigation/navigationRef';

/** Skips a message whose subject is on screen, because that screen updates live. */
function showForegroundMessage({ errorReporter, push }: AppServices, message: PushMessage): void {
  if (!isPathOnScreen(message.path)) {
    push.showNotification(message).catch(errorReporter.reportError);
  }
}

/** Handles the socket's push.queued frame, which a device without APNs receives. */
export function pollForegroundMessages(services: AppServices): void {
  pollPushMessages(services.api)
    .then(messages => messages.forEach(message => showForegroundMessage(services, message)))
    .catch(ignoreRequestFailure)
    .catch(services.errorReporter.reportError);
}

/** Registers the device on every return to the foreground, since its token and permission can change. */
export function usePushDelivery(): void {
  const services = useServices();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const { status: permissionStatus } = usePermission('notifications');

  useEffect(() => {
    if (isOnline && isForeground && permissionStatus) {
      syncPushRegistration(services)
        .catch(ignoreRequestFailure)
        .catch(services.errorReporter.reportError);
    }
  }, [services, isOnline, isForeground, permissionStatus]);

  useEffect(
    () => services.push.onMessage(message => showForegroundMessage(services, message)),
    [services],
  );
}

import { refetchAfterChange } from '@data/query/refetchAfterChange';
import { applyServerEvent } from '@data/realtime/applyServerEvent';
import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useIsForeground } from '@ui/shared/hooks/useIsForeground';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import { useEffect } from 'react';

import { pollForegroundMessages } from './usePushDelivery';

/** Applies the server's events to the query cache while the app is online and in the foreground. */
export function useRealtimeConnection(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isOnline || !isForeground) {
      return undefined;
    }
    return services.realtime.connect({
      onConnected: () => void refetchAfterChange(queryClient, []),
      onEvent(frame) {
        if (frame.type === 'push.queued') {
          pollForegroundMessages(services);
        } else {
          void applyServerEvent(queryClient, frame);
        }
      },
    });
  }, [services, queryClient, isOnline, isForeground]);
}

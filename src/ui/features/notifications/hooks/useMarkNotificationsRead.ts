import { markNotificationsRead } from '@data/endpoints/notifications';
import { queryKeys } from '@data/query/queryKeys';
import { useIsFocused } from '@react-navigation/native';
import type { Notification } from '@sidefoot/api-contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import { useEffect } from 'react';

/** Clears the badge while the list is on screen. The rows stay marked as new until the next refetch. */
export function useMarkNotificationsRead(newestNotification: Notification | undefined): void {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  // After a failure the notifications stay unread, and the next visit marks them.
  const { mutate: markRead } = useMutation({
    mutationFn: (notificationId: string) => markNotificationsRead(api, notificationId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.notificationBadge }),
  });

  const unreadId = newestNotification?.isRead ? undefined : newestNotification?.id;
  useEffect(() => {
    if (unreadId && isFocused && isOnline) {
      markRead(unreadId);
    }
  }, [unreadId, isFocused, isOnline, markRead]);
}

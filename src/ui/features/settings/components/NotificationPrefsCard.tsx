import { fetchNotificationPrefs, saveNotificationPrefs } from '@data/endpoints/notifications';
import { queryKeys } from '@data/query/queryKeys';
import {
  NOTIFICATION_CATEGORIES,
  type NotificationCategory,
} from '@sidefoot/api-contract/constants';
import { useQuery } from '@tanstack/react-query';
import { CardGroup } from '@ui/shared/components/Card';
import type { IconName } from '@ui/shared/components/Icon';
import { QueryContent } from '@ui/shared/components/QueryContent';
import { SkeletonBlock } from '@ui/shared/components/Skeleton';
import { SwitchRow } from '@ui/shared/components/SwitchRow';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useApiMutation } from '@ui/shared/hooks/useApiMutation';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import { sizes } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const CATEGORY_ICONS: Record<NotificationCategory, IconName> = {
  matchUpdates: 'calendar-check-outline',
  chat: 'message-text-outline',
  alerts: 'bell-ring-outline',
  groups: 'comment-outline',
};

export function NotificationPrefsCard(): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const isOnline = useIsOnline();
  const query = useQuery({
    queryKey: queryKeys.notificationPrefs,
    queryFn: () => fetchNotificationPrefs(api),
  });
  const saveMutation = useApiMutation(queryKeys.notificationPrefs, saveNotificationPrefs);

  return (
    <QueryContent
      query={query}
      skeleton={
        <SkeletonBlock height={NOTIFICATION_CATEGORIES.length * sizes.listRow} radius="card" />
      }
    >
      {prefs => (
        <CardGroup>
          {NOTIFICATION_CATEGORIES.map(category => (
            <SwitchRow
              key={category}
              icon={CATEGORY_ICONS[category]}
              title={t(`settings.notifications.${category}.title`)}
              subtitle={t(`settings.notifications.${category}.hint`)}
              value={(saveMutation.isPending ? saveMutation.variables : prefs)[category]}
              isDisabled={!isOnline || saveMutation.isPending}
              onChange={isEnabled => saveMutation.mutate({ ...prefs, [category]: isEnabled })}
            />
          ))}
        </CardGroup>
      )}
    </QueryContent>
  );
}

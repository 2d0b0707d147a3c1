import { fetchNotifications } from '@data/endpoints/notifications';
import { queryKeys } from '@data/query/queryKeys';
import { CardSegment } from '@ui/shared/components/Card';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { OfflineBanner } from '@ui/shared/components/OfflineBanner';
import { PagedList } from '@ui/shared/components/PagedList';
import { QueryContent } from '@ui/shared/components/QueryContent';
import { RowListSkeleton } from '@ui/shared/components/Skeleton';
import { useServices } from '@ui/shared/context/ServicesContext';
import { usePagedQuery } from '@ui/shared/hooks/usePagedQuery';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationRow } from '../components/NotificationRow';
import { PushPermissionCard } from '../components/PushPermissionCard';
import { useMarkNotificationsRead } from '../hooks/useMarkNotificationsRead';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactNode {
  const { t } = useTranslation();
  const { api, deviceLocale } = useServices();
  const query = usePagedQuery({
    queryKey: queryKeys.notificationList,
    fetchPage: cursor => fetchNotifications(api, deviceLocale.uses24HourClock(), cursor),
  });
  useMarkNotificationsRead(query.data?.[0]);

  return (
    <>
      <OfflineBanner savedAtMs={query.dataUpdatedAt} hasMargin />
      <QueryContent query={query} skeleton={<RowListSkeleton />}>
        {notifications => (
          <PagedList
            query={query}
            data={notifications}
            keyExtractor={notification => notification.id}
            renderItem={({ item, index }) => (
              <CardSegment isFirst={index === 0} isLast={index === notifications.length - 1}>
                <NotificationRow notification={item} />
              </CardSegment>
            )}
            ListHeaderComponent={PushPermissionCard}
            ListEmptyComponent={
              <EmptyState
                icon="bell-outline"
                title={t('notifications.emptyTitle')}
                message={t('notifications.emptyMessage')}
                action={{
                  label: t('myMatches.findMatch'),
                  onPress: () => navigation.popTo('MainTabs', { screen: 'Discover' }),
                }}
              />
            }
          />
        )}
      </QueryContent>
    </>
  );
}

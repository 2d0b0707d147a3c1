import { fetchNotificationBadge } from '@data/endpoints/notifications';
import { queryKeys } from '@data/query/queryKeys';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '../components/CountBadge';
import { IconButton } from '../components/IconButton';
import { useServices } from '../context/ServicesContext';
import { spacing } from '../theme';

/** A screen header's button that opens the notifications and shows the unread count. */
export function NotificationBell(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useServices();
  const { data: badge } = useQuery({
    queryKey: queryKeys.notificationBadge,
    queryFn: () => fetchNotificationBadge(api),
  });
  const unreadCount = badge?.unreadCount ?? 0;

  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={t('notifications.bellLabel', { count: unreadCount })}
        isBordered
        onPress={() => navigation.navigate('Notifications')}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={unreadCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs, pointerEvents: 'none' },
});

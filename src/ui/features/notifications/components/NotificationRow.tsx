import { useNavigation } from '@react-navigation/native';
import type { Notification, NotificationType } from '@sidefoot/api-contract';
import { AppText } from '@ui/shared/components/AppText';
import { Badge } from '@ui/shared/components/Badge';
import { Icon, type IconName } from '@ui/shared/components/Icon';
import { Column, Row } from '@ui/shared/components/Stack';
import { Touchable } from '@ui/shared/components/Touchable';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import { createDeepLinkAction } from '@ui/shared/navigation/deepLinks';
import { radii, sizes, spacing, TONES, useTheme, type Tone } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

const APPEARANCES: Partial<Record<NotificationType, Appearance>> = {
  join_requested: { icon: 'account-plus-outline', tone: 'warning' },
  player_confirmed: { icon: 'check', tone: 'success' },
  player_waitlisted: { icon: 'timer-sand', tone: 'warning' },
  player_promoted: { icon: 'account-arrow-up-outline', tone: 'success' },
  player_removed: { icon: 'close', tone: 'danger' },
  player_left: { icon: 'account-minus-outline', tone: 'neutral' },
  match_changed: { icon: 'calendar-clock', tone: 'warning' },
  match_cancelled: { icon: 'cancel', tone: 'danger' },
  match_handed_over: { icon: 'whistle', tone: 'success' },
  match_reminder: { icon: 'alarm', tone: 'success' },
  match_alert: { icon: 'bell-ring-outline', tone: 'success' },
  post_commented: { icon: 'comment-outline', tone: 'success' },
  comment_replied: { icon: 'reply', tone: 'success' },
};
/** For a type that a newer server sends. */
const DEFAULT_APPEARANCE: Appearance = { icon: 'bell-outline', tone: 'neutral' };

export function NotificationRow({ notification }: { notification: Notification }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatInstant } = useFormatters();
  const { icon, tone } = APPEARANCES[notification.type] ?? DEFAULT_APPEARANCE;
  const { background, foreground } = TONES[tone];
  const time = formatInstant(notification.createdAt);

  function openSubject(): void {
    const action = createDeepLinkAction(notification.path);
    if (action) {
      navigation.dispatch(action);
    }
  }

  return (
    <Touchable style={styles.row} onPress={openSubject}>
      <View style={[styles.icon, { backgroundColor: colors[background] }]}>
        <Icon name={icon} color={foreground} />
      </View>
      <Column gap="xxs" isFlexible>
        <Row style={styles.heading}>
          <AppText variant="bodyStrong" numberOfLines={2} isFlexible>
            {notification.title}
          </AppText>
          {!notification.isRead && <Badge tone="primary" label={t('notifications.unread')} />}
        </Row>
        <AppText>{notification.body}</AppText>
        <AppText variant="caption" color="textSecondary">
          {time.charAt(0).toUpperCase() + time.slice(1)}
        </AppText>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  heading: { alignItems: 'flex-start' },
  icon: {
    width: sizes.chip,
    height: sizes.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});

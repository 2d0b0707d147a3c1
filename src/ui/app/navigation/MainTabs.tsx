import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { InboxScreen } from '@ui/features/chat';
import { DiscoverScreen } from '@ui/features/discover';
import { MyMatchesScreen } from '@ui/features/myMatches';
import { ProfileScreen } from '@ui/features/profile';
import { formatBadgeCount } from '@ui/shared/components/CountBadge';
import { Icon, type IconName } from '@ui/shared/components/Icon';
import { useUnreadCounts } from '@ui/shared/hooks/useUnreadCounts';
import type { MainTabParamList } from '@ui/shared/navigation/routes';
import { sizes, typography, useTheme } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** By default the badge is at most as wide as the icon, which truncates "99+". */
const WIDE_BADGE_STYLE = { minWidth: 36, end: -19 };

const Tabs = createBottomTabNavigator<MainTabParamList>();

function createTabOptions(
  title: string,
  focusedIcon: IconName,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? focusedIcon : icon}
        size="large"
        color={focused ? 'primary' : 'textSecondary'}
      />
    ),
  };
}

export function MainTabs(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { direct, match, group } = useUnreadCounts();
  const unreadCount = direct + match + group;
  const badgeText = formatBadgeCount(unreadCount);
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        // The bar has a fixed height, which would clip larger labels.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: typography.caption,
        tabBarStyle: { height: sizes.tabBar + insets.bottom },
      }}
    >
      <Tabs.Screen
        name="Discover"
        getComponent={() => DiscoverScreen}
        options={createTabOptions(t('discover.title'), 'compass', 'compass-outline')}
      />
      <Tabs.Screen
        name="MyMatches"
        getComponent={() => MyMatchesScreen}
        options={createTabOptions(t('myMatches.title'), 'calendar-check', 'calendar-check-outline')}
      />
      <Tabs.Screen
        name="Inbox"
        getComponent={() => InboxScreen}
        options={{
          ...createTabOptions(t('chat.inbox.title'), 'message-text', 'message-text-outline'),
          tabBarAccessibilityLabel: t('chat.inbox.tabLabel', { count: unreadCount }),
          tabBarBadge: unreadCount > 0 ? badgeText : undefined,
          tabBarBadgeStyle: {
            color: colors.onPrimary,
            fontSize: typography.badge.fontSize,
            fontWeight: typography.badge.fontWeight,
            ...(badgeText.length > 2 && WIDE_BADGE_STYLE),
          },
        }}
      />
      <Tabs.Screen
        name="Profile"
        getComponent={() => ProfileScreen}
        options={createTabOptions(t('profile.title'), 'account-circle', 'account-circle-outline')}
      />
    </Tabs.Navigator>
  );
}

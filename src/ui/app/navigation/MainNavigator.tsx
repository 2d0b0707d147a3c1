import { ConversationScreen } from '@ui/features/chat';
import { CityPickerScreen } from '@ui/features/cities';
import { FavoritesScreen } from '@ui/features/favorites';
import {
  CreateGroupScreen,
  EditGroupScreen,
  FindGroupsScreen,
  GroupMembersScreen,
  GroupScreen,
  NewPostScreen,
  PostScreen,
} from '@ui/features/groups';
import { InsightsScreen } from '@ui/features/insights';
import { AttendanceScreen, MatchDetailScreen } from '@ui/features/matchDetail';
import { CreateMatchScreen, EditMatchScreen, NewTemplateScreen } from '@ui/features/matchForm';
import { NotificationsScreen } from '@ui/features/notifications';
import { PhotoViewerScreen } from '@ui/features/photoViewer';
import { PlayerProfileScreen } from '@ui/features/players';
import { MembershipScreen, useMembershipSync } from '@ui/features/membership';
import { EditProfileScreen } from '@ui/features/profile';
import { ReportedItemScreen, ReportQueueScreen, ReportScreen } from '@ui/features/reports';
import { BlockedPlayersScreen, DeleteAccountScreen, SettingsScreen } from '@ui/features/settings';
import { NewSavedSearchScreen, SavedSearchesScreen } from '@ui/features/savedSearches';
import { TemplatesScreen } from '@ui/features/templates';
import { NewVenueScreen, VenuePickerScreen, VenuePinScreen } from '@ui/features/venues';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBlockListSync } from '../useBlockListSync';
import { usePushDelivery } from '../usePushDelivery';
import { MainTabs } from './MainTabs';
import { useOpenPendingUrl } from './PendingUrlProvider';
import { createModalOptions, Stack, STACK_OPTIONS } from './stack';

/** Metro inlines imports at their first use, so getComponent loads a feature when it is first opened. */
export function MainNavigator(): ReactNode {
  const { t } = useTranslation();
  useBlockListSync();
  useMembershipSync();
  usePushDelivery();
  useOpenPendingUrl();
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="MainTabs" component={MainTabs} options={{ headerShown: false }} />

      <Stack.Screen name="Conversation" getComponent={() => ConversationScreen} />
      <Stack.Screen
        name="PhotoViewer"
        getComponent={() => PhotoViewerScreen}
        options={{ headerShown: false, animation: 'fade' }}
      />

      <Stack.Screen
        name="FindGroups"
        getComponent={() => FindGroupsScreen}
        options={{ title: t('groups.findTitle') }}
      />
      <Stack.Screen
        name="CreateGroup"
        getComponent={() => CreateGroupScreen}
        options={createModalOptions(t('groups.form.createTitle'))}
      />
      <Stack.Screen
        name="EditGroup"
        getComponent={() => EditGroupScreen}
        options={createModalOptions(t('groups.form.editTitle'))}
      />
      <Stack.Screen
        name="Group"
        getComponent={() => GroupScreen}
        options={{ title: t('groups.title') }}
      />
      <Stack.Screen
        name="GroupMembers"
        getComponent={() => GroupMembersScreen}
        options={{ title: t('groups.members.title') }}
      />
      <Stack.Screen
        name="NewPost"
        getComponent={() => NewPostScreen}
        options={createModalOptions(t('groups.newPost.title'))}
      />
      <Stack.Screen
        name="Post"
        getComponent={() => PostScreen}
        options={{ title: t('groups.post.title') }}
      />

      <Stack.Screen
        name="Report"
        getComponent={() => ReportScreen}
        options={({ route }) =>
          createModalOptions(t(`safety.reportActions.${route.params.target.targetType}`))
        }
      />
      <Stack.Screen
        name="ReportQueue"
        getComponent={() => ReportQueueScreen}
        options={{ title: t('reports.title') }}
      />
      <Stack.Screen
        name="ReportedItem"
        getComponent={() => ReportedItemScreen}
        options={{ title: t('reports.detail.title') }}
      />
      <Stack.Screen
        name="Settings"
        getComponent={() => SettingsScreen}
        options={{ title: t('settings.title') }}
      />
      <Stack.Screen
        name="BlockedPlayers"
        getComponent={() => BlockedPlayersScreen}
        options={{ title: t('settings.blocked.title') }}
      />
      <Stack.Screen
        name="DeleteAccount"
        getComponent={() => DeleteAccountScreen}
        options={{ title: t('settings.deletion.title') }}
      />
      <Stack.Screen
        name="CityPicker"
        getComponent={() => CityPickerScreen}
        options={createModalOptions(t('cities.title'))}
      />
      <Stack.Screen
        name="VenuePicker"
        getComponent={() => VenuePickerScreen}
        options={{ title: t('venues.pickerTitle') }}
      />
      <Stack.Screen
        name="NewVenue"
        getComponent={() => NewVenueScreen}
        options={{ title: t('venues.newVenueTitle') }}
      />
      <Stack.Screen
        name="VenuePin"
        getComponent={() => VenuePinScreen}
        options={{ title: t('venues.pin.title') }}
      />

      <Stack.Screen name="MatchDetail" getComponent={() => MatchDetailScreen} />
      <Stack.Screen
        name="PlayerProfile"
        getComponent={() => PlayerProfileScreen}
        options={{ title: t('players.title') }}
      />
      <Stack.Screen
        name="Notifications"
        getComponent={() => NotificationsScreen}
        options={{ title: t('notifications.title') }}
      />
      <Stack.Screen
        name="CreateMatch"
        getComponent={() => CreateMatchScreen}
        options={createModalOptions(t('matchForm.createTitle'))}
      />
      <Stack.Screen
        name="EditMatch"
        getComponent={() => EditMatchScreen}
        options={createModalOptions(t('matchForm.editTitle'))}
      />

      <Stack.Screen
        name="SavedSearches"
        getComponent={() => SavedSearchesScreen}
        options={{ title: t('plusTools.tools.savedSearches.title') }}
      />
      <Stack.Screen
        name="NewSavedSearch"
        getComponent={() => NewSavedSearchScreen}
        options={createModalOptions(t('savedSearches.create'))}
      />
      <Stack.Screen
        name="Favorites"
        getComponent={() => FavoritesScreen}
        options={{ title: t('plusTools.tools.favorites.title') }}
      />
      <Stack.Screen
        name="Templates"
        getComponent={() => TemplatesScreen}
        options={{ title: t('plusTools.tools.templates.title') }}
      />
      <Stack.Screen
        name="NewTemplate"
        getComponent={() => NewTemplateScreen}
        options={createModalOptions(t('templates.create'))}
      />
      <Stack.Screen
        name="Attendance"
        getComponent={() => AttendanceScreen}
        options={{ title: t('plusTools.tools.attendance.title') }}
      />
      <Stack.Screen
        name="Insights"
        getComponent={() => InsightsScreen}
        options={{ title: t('plusTools.tools.insights.title') }}
      />

      <Stack.Screen
        name="EditProfile"
        getComponent={() => EditProfileScreen}
        options={createModalOptions(t('profile.editTitle'))}
      />
      <Stack.Screen
        name="Membership"
        getComponent={() => MembershipScreen}
        options={{ title: t('membership.title') }}
      />
    </Stack.Navigator>
  );
}

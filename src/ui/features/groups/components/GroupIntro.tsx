import { isGroupMember } from '@domain/groups';
import { useNavigation } from '@react-navigation/native';
import type { Group } from '@sidefoot/api-contract';
import { AppText } from '@ui/shared/components/AppText';
import { Avatar } from '@ui/shared/components/Avatar';
import { Card } from '@ui/shared/components/Card';
import { GroupAvatar } from '@ui/shared/components/GroupAvatar';
import { Icon } from '@ui/shared/components/Icon';
import { InnerTabs } from '@ui/shared/components/InnerTabs';
import { Column, Row } from '@ui/shared/components/Stack';
import { Touchable } from '@ui/shared/components/Touchable';
import { useConversationQuery } from '@ui/shared/hooks/useConversationQuery';
import { useCurrentUser } from '@ui/shared/hooks/useCurrentUser';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import { useSwitchScreen } from '@ui/shared/navigation/useSwitchScreen';
import { spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GroupRoleBadge } from './GroupRoleBadge';
import { JoinGroupPrompt } from './JoinGroupPrompt';

function MemberControls({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const switchScreen = useSwitchScreen();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { data: chat } = useConversationQuery(groupId);
  const tabs = [
    { key: 'feed', label: t('groups.tabs.feed') },
    { key: 'chat', label: t('groups.tabs.chat'), count: chat?.unreadCount },
  ];

  function selectTab(key: string): void {
    if (key === 'chat') {
      switchScreen('Conversation', { conversationId: groupId });
    }
  }

  return (
    <>
      <View style={styles.tabs}>
        <InnerTabs tabs={tabs} selectedKey="feed" onSelect={selectTab} />
      </View>
      <Touchable disabled={!isOnline} onPress={() => navigation.navigate('NewPost', { groupId })}>
        <Card style={styles.prompt}>
          <Avatar player={{ ...user, userId: user.id }} size="small" />
          <AppText color="textSecondary" isFlexible>
            {t('groups.feed.prompt')}
          </AppText>
          <Icon name="image-outline" size="large" color="primary" />
        </Card>
      </Touchable>
    </>
  );
}

/** Everything above a group's posts. */
export function GroupIntro({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <Row gap="md">
        <GroupAvatar />
        <Column isFlexible>
          <AppText role="heading" variant="heading">
            {group.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('groups.summary', { city: group.cityName, count: group.memberCount })}
          </AppText>
        </Column>
        <GroupRoleBadge group={group} />
      </Row>
      {group.description !== '' && <AppText color="textSecondary">{group.description}</AppText>}
      {isGroupMember(group) ? (
        <MemberControls groupId={group.id} />
      ) : (
        <JoinGroupPrompt group={group} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: -spacing.gutter },
  prompt: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
});

import { setConversationMuted } from '@data/endpoints/conversations';
import { queryKeys } from '@data/query/queryKeys';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { Conversation } from '@sidefoot/api-contract';
import type { SheetAction } from '@ui/shared/components/ActionSheet';
import { AppText } from '@ui/shared/components/AppText';
import { HeaderMenu } from '@ui/shared/components/HeaderMenu';
import { useApiMutation } from '@ui/shared/hooks/useApiMutation';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import { useSwitchScreen } from '@ui/shared/navigation/useSwitchScreen';
import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

/** A custom title is not truncated by the native header. */
const HEADER_BUTTONS_WIDTH = 140;
const MAX_HEADER_FONT_SCALE = 1.15;

function HeaderTitle({
  conversation: { title, type, memberCount },
}: {
  conversation: Conversation;
}): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const textProps = {
    isCentered: true,
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE,
  };
  return (
    <View style={{ maxWidth: width - HEADER_BUTTONS_WIDTH }}>
      <AppText {...textProps} role="heading" variant="bodyStrong">
        {title}
      </AppText>
      {type !== 'direct' && (
        <AppText {...textProps} variant="caption" color="textSecondary">
          {t(`chat.memberCounts.${type}`, { count: memberCount })}
        </AppText>
      )}
    </View>
  );
}

function useConversationActions({
  id,
  isMuted,
  matchId,
  groupId,
  peer,
}: Conversation): SheetAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const switchScreen = useSwitchScreen();
  const isOnline = useIsOnline();
  const muteMutation = useApiMutation(queryKeys.allConversations, api =>
    setConversationMuted(api, id, !isMuted),
  );

  const actions: SheetAction[] = [
    {
      icon: isMuted ? 'bell-outline' : 'bell-off-outline',
      title: t(isMuted ? 'chat.unmute' : 'chat.mute'),
      isDisabled: !isOnline,
      onPress: muteMutation.mutate,
    },
  ];
  if (matchId) {
    actions.push({
      icon: 'calendar-check-outline',
      title: t('chat.viewMatch'),
      onPress: () => navigation.navigate('MatchDetail', { matchId }),
    });
  }
  if (groupId) {
    actions.push({
      icon: 'account-group',
      title: t('groups.viewGroup'),
      onPress: () => switchScreen('Group', { groupId }),
    });
  }
  if (peer) {
    actions.push({
      icon: 'account-outline',
      title: t('chat.viewProfile'),
      onPress: () => navigation.navigate('PlayerProfile', { userId: peer.userId }),
    });
  }
  return actions;
}

/** Fills the stack header with the title and the menu. */
export function ConversationHeader({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useConversationActions(conversation);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: () => <HeaderTitle conversation={conversation} />,
    } satisfies NativeStackNavigationOptions);
  }, [navigation, conversation]);

  return <HeaderMenu label={t('chat.options')} title={conversation.title} actions={actions} />;
}

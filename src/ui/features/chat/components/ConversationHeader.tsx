import { setConversationMuted } from '@data/endpoints/conversations';
import { queryKeys } from '@data/query/queryKeys';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { Conversation } from '@sidefoot/api-contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { ActionSheet, type SheetAction } from '@ui/shared/components/ActionSheet';
import { AppText } from '@ui/shared/components/AppText';
import { IconButton } from '@ui/shared/components/IconButton';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import { useShowError } from '@ui/shared/hooks/useShowError';
import { useLayoutEffect, useState, type ReactNode } from 'react';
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

function useConversationActions({ id, isMuted, matchId, peer }: Conversation): SheetAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const showError = useShowError();
  const muteMutation = useMutation({
    mutationFn: () => setConversationMuted(api, id, !isMuted),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.allConversations }),
    onError: showError,
  });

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
  if (peer) {
    actions.push({
      icon: 'account-outline',
      title: t('chat.viewProfile'),
      onPress: () => navigation.navigate('PlayerProfile', { userId: peer.userId }),
    });
  }
  return actions;
}

/** Fills the stack header, and renders the sheet that its button opens. */
export function ConversationHeader({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useConversationActions(conversation);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: () => <HeaderTitle conversation={conversation} />,
      headerRight: () => (
        <IconButton
          icon="dots-horizontal"
          label={t('chat.options')}
          onPress={() => setIsSheetOpen(true)}
        />
      ),
    } satisfies NativeStackNavigationOptions);
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, conversation, t]);

  return (
    <ActionSheet
      isOpen={isSheetOpen}
      title={conversation.title}
      actions={actions}
      onClose={() => setIsSheetOpen(false)}
    />
  );
}

import { openDirectConversation } from '@data/endpoints/conversations';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { ActionBar } from '@ui/shared/components/ActionBar';
import { Button } from '@ui/shared/components/Button';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useShowError } from '@ui/shared/hooks/useShowError';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function MessageActionBar({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useServices();
  const showError = useShowError();
  const openMutation = useMutation({
    mutationFn: () => openDirectConversation(api, userId),
    onSuccess({ id }) {
      if (navigation.isFocused()) {
        navigation.navigate('Conversation', { conversationId: id });
      }
    },
    onError: showError,
  });
  return (
    <ActionBar>
      <Button
        icon="message-text-outline"
        label={t('chat.messagePlayer')}
        isLoading={openMutation.isPending}
        requiresNetwork
        onPress={openMutation.mutate}
      />
    </ActionBar>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { Match } from '@sidefoot/api-contract';
import { Button } from '@ui/shared/components/Button';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function OpenChatButton({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="message-text-outline"
      label={t('chat.openChat')}
      onPress={() => navigation.navigate('Conversation', { conversationId: match.chatId })}
    />
  );
}

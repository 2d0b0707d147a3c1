import { deleteMessage } from '@data/endpoints/conversations';
import { queryKeys } from '@data/query/queryKeys';
import type { Conversation, Message } from '@sidefoot/api-contract';
import type { SheetAction } from '@ui/shared/components/ActionSheet';
import { useConfirm } from '@ui/shared/components/ConfirmProvider';
import { useApiMutation } from '@ui/shared/hooks/useApiMutation';
import { useCurrentUser } from '@ui/shared/hooks/useCurrentUser';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import { useSafetyActions } from '@ui/shared/safety/useSafetyActions';
import { useTranslation } from 'react-i18next';

import { useCopyText } from './useCopyText';
import { useToggleReaction } from './useReactions';

/** Returns a function that lists the actions of a message's long-press sheet. */
export function useMessageActions(
  conversation: Conversation,
  onReply: (message: Message) => void,
): (message: Message) => SheetAction[] {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const copyText = useCopyText();
  const isOnline = useIsOnline();
  const listSafetyActions = useSafetyActions();
  const askConfirmation = useConfirm();
  const toggleReaction = useToggleReaction();
  const deleteMutation = useApiMutation(queryKeys.messages(conversation.id), deleteMessage);

  function confirmDeletion(message: Message): void {
    askConfirmation({
      title: t('chat.messageActions.deleteTitle'),
      message: t('chat.messageActions.deleteMessage'),
      confirmLabel: t('chat.messageActions.delete'),
      isDestructive: true,
      onConfirm: () => deleteMutation.mutate(message.id),
    });
  }

  return message => {
    const isDisabled = !isOnline || conversation.isReadOnly;
    const hasReacted = message.ballReactions.includes(userId);
    const actions: SheetAction[] = [
      {
        icon: 'reply',
        title: t('chat.messageActions.reply'),
        isDisabled,
        onPress: () => onReply(message),
      },
      {
        icon: 'soccer',
        title: t(hasReacted ? 'chat.messageActions.removeReaction' : 'chat.messageActions.react'),
        isDisabled,
        onPress: () => toggleReaction(message),
      },
    ];
    if (message.body !== '') {
      actions.push({
        icon: 'content-copy',
        title: t('chat.messageActions.copy'),
        onPress: () => copyText(message.body),
      });
    }
    if (message.authorId === userId) {
      actions.push({
        icon: 'delete-outline',
        title: t('chat.messageActions.delete'),
        isDestructive: true,
        isDisabled: !isOnline,
        onPress: () => confirmDeletion(message),
      });
    }
    return actions.concat(
      listSafetyActions({
        target: { targetType: 'message', targetId: message.id },
        author: message.author,
        closesScreenOnBlock: conversation.type === 'direct',
      }),
    );
  };
}

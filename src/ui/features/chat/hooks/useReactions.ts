import { queryKeys } from '@data/query/queryKeys';
import { refetchAfterChange } from '@data/query/refetchAfterChange';
import type { Message } from '@sidefoot/api-contract';
import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useCurrentUser } from '@ui/shared/hooks/useCurrentUser';
import { useShowError } from '@ui/shared/hooks/useShowError';

const MUTATION_KEY = ['toggleReaction'];

export function useToggleReaction(): (message: Message) => void {
  const { realtime } = useServices();
  const queryClient = useQueryClient();
  const showError = useShowError();
  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: ({ id }: Message) => realtime.sendRequest('reaction.toggle', { messageId: id }),
    // The mutation stays pending until the cached history includes the toggle.
    onSuccess: (_response, { conversationId }) =>
      refetchAfterChange(queryClient, queryKeys.messages(conversationId)),
    onError: showError,
  }).mutate;
}

/** Returns `messages` with the user's pending toggles applied. The query cache is not changed. */
export function useOptimisticReactions(messages: Message[]): Message[] {
  const userId = useCurrentUser().id;
  const messagesBeforeToggle = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: ({ state }) => state.variables as Message,
  });

  return messages.map(message => {
    const beforeLastToggle = messagesBeforeToggle.filter(({ id }) => id === message.id).at(-1);
    if (!beforeLastToggle) {
      return message;
    }
    const otherUserIds = message.ballReactions.filter(id => id !== userId);
    const hadReacted = beforeLastToggle.ballReactions.includes(userId);
    return { ...message, ballReactions: hadReacted ? otherUserIds : [...otherUserIds, userId] };
  });
}

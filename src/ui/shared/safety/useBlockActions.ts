import { setPlayerBlocked } from '@data/endpoints/blocks';
import { queryKeys } from '@data/query/queryKeys';
import type { Author } from '@sidefoot/api-contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/ConfirmProvider';
import { useShowToast } from '../components/ToastProvider';
import { useServices } from '../context/ServicesContext';
import { useShowError } from '../hooks/useShowError';

interface BlockChange {
  action: 'block' | 'unblock';
  player: Author;
  onDone?: () => void;
}

interface BlockActions {
  confirmBlockChange: (change: BlockChange) => void;
  /** The player whose request is running. */
  pendingUserId: string | undefined;
}

export function useBlockActions(): BlockActions {
  const { t } = useTranslation();
  const { api } = useServices();
  const queryClient = useQueryClient();
  const askConfirmation = useConfirm();
  const showToast = useShowToast();
  const showError = useShowError();
  const mutation = useMutation({
    mutationFn: ({ action, player }: BlockChange) =>
      setPlayerBlocked(api, player.userId, action === 'block'),
    onSuccess(user, { action, player, onDone }) {
      onDone?.();
      // useBlockListSync discards the cached content.
      queryClient.setQueryData(queryKeys.currentUser, user);
      showToast(t(`safety.${action}.done`, { name: player.displayName }));
    },
    onError: showError,
  });

  function confirmBlockChange(change: BlockChange): void {
    const { action, player } = change;
    askConfirmation({
      title: t(`safety.${action}.title`, { name: player.displayName }),
      message: t(`safety.${action}.message`),
      confirmLabel: t(`safety.${action}.confirm`),
      isDestructive: action === 'block',
      onConfirm: () => mutation.mutate(change),
    });
  }

  return {
    confirmBlockChange,
    pendingUserId: mutation.isPending ? mutation.variables.player.userId : undefined,
  };
}

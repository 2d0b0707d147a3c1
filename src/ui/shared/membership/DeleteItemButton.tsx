import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/ConfirmProvider';
import { IconButton } from '../components/IconButton';
import { useIsOnline } from '../hooks/useIsOnline';

interface DeleteItemButtonProps {
  tool: 'savedSearches' | 'templates';
  /** Identifies the item to screen readers. */
  name: string;
  mutation: UseMutationResult<unknown, Error, void>;
}

export function DeleteItemButton({ tool, name, mutation }: DeleteItemButtonProps): ReactNode {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();
  const isOnline = useIsOnline();
  return (
    <IconButton
      icon="trash-can-outline"
      color="textSecondary"
      label={t('plusTools.deleteLabel', { name })}
      isLoading={mutation.isPending}
      isDisabled={!isOnline}
      onPress={() =>
        askConfirmation({
          title: t(`${tool}.deleteTitle`),
          message: t(`${tool}.deleteMessage`),
          confirmLabel: t('plusTools.delete'),
          isDestructive: true,
          onConfirm: () => mutation.mutate(),
        })
      }
    />
  );
}

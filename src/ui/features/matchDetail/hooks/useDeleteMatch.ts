import { hasErrorCode } from '@data/api/errors';
import { deleteMatch } from '@data/endpoints/matches';
import { queryKeys } from '@data/query/queryKeys';
import { useNavigation } from '@react-navigation/native';
import type { MatchDetail } from '@sidefoot/api-contract';
import { useConfirm } from '@ui/shared/components/ConfirmProvider';
import { useShowToast } from '@ui/shared/components/ToastProvider';
import { useApiMutation } from '@ui/shared/hooks/useApiMutation';
import { useTranslation } from 'react-i18next';

export function useDeleteMatch(match: MatchDetail): {
  confirmDeletion: () => void;
  isDeleting: boolean;
} {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirm();
  const showToast = useShowToast();
  const otherPlayerCount = match.roster.filter(
    entry => entry.state !== 'removed' && entry.userId !== match.organizerId,
  ).length;

  const mutation = useApiMutation(queryKeys.allMatches, async api => {
    try {
      await deleteMatch(api, match.id);
    } catch (error) {
      // A retry after a lost response finds the match already erased.
      if (!hasErrorCode(error, 'not_found')) {
        throw error;
      }
    }
    showToast(t('matchDetail.delete.done', { count: otherPlayerCount }));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  function confirmDeletion(): void {
    askConfirmation({
      title: t('matchDetail.delete.title', { title: match.title }),
      message: t('matchDetail.delete.message', { count: otherPlayerCount }),
      confirmLabel: t('matchDetail.delete.confirm'),
      cancelLabel: t('matchDetail.delete.cancel'),
      isDestructive: true,
      onConfirm: mutation.mutate,
    });
  }

  return { confirmDeletion, isDeleting: mutation.isPending };
}

import { fetchSuspendedPlayers, liftSuspension } from '@data/endpoints/reports';
import { queryKeys } from '@data/query/queryKeys';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { PagedRowList } from '@ui/shared/components/PagedRowList';
import { PlayerActionRow } from '@ui/shared/components/PlayerActionRow';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useApiMutation } from '@ui/shared/hooks/useApiMutation';
import { usePagedQuery } from '@ui/shared/hooks/usePagedQuery';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmDecision } from '../hooks/useConfirmDecision';

export function SuspendedPlayerList(): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const confirmDecision = useConfirmDecision();
  const liftMutation = useApiMutation(queryKeys.allReports, liftSuspension);
  const query = usePagedQuery({
    queryKey: queryKeys.suspendedPlayers,
    fetchPage: cursor => fetchSuspendedPlayers(api, cursor),
  });

  return (
    <PagedRowList
      query={query}
      getKey={player => player.userId}
      emptyState={
        <EmptyState
          icon="account-check-outline"
          title={t('reports.empty.suspended.title')}
          message={t('reports.empty.suspended.message')}
        />
      }
      renderRow={player => (
        <PlayerActionRow
          player={player}
          label={t('reports.lift')}
          accessibilityLabel={t('reports.liftLabel', { name: player.displayName })}
          isLoading={liftMutation.isPending && liftMutation.variables === player.userId}
          onPress={() => confirmDecision('lift', player, () => liftMutation.mutate(player.userId))}
        />
      )}
    />
  );
}

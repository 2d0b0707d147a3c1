import { fetchBlockedPlayers } from '@data/endpoints/blocks';
import { queryKeys } from '@data/query/queryKeys';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { OfflineBanner } from '@ui/shared/components/OfflineBanner';
import { PagedRowList } from '@ui/shared/components/PagedRowList';
import { PlayerActionRow } from '@ui/shared/components/PlayerActionRow';
import { useServices } from '@ui/shared/context/ServicesContext';
import { usePagedQuery } from '@ui/shared/hooks/usePagedQuery';
import { useBlockActions } from '@ui/shared/safety/useBlockActions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function BlockedPlayersScreen(): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const { confirmBlockChange, pendingUserId } = useBlockActions();
  const query = usePagedQuery({
    queryKey: queryKeys.blockedPlayers,
    fetchPage: cursor => fetchBlockedPlayers(api, cursor),
  });

  return (
    <>
      <OfflineBanner savedAtMs={query.dataUpdatedAt} hasMargin />
      <PagedRowList
        query={query}
        getKey={player => player.userId}
        emptyState={
          <EmptyState
            icon="shield-check-outline"
            title={t('settings.blocked.emptyTitle')}
            message={t('settings.blocked.emptyMessage')}
          />
        }
        renderRow={player => (
          <PlayerActionRow
            player={player}
            label={t('safety.unblock.confirm')}
            accessibilityLabel={t('safety.unblock.action', { name: player.displayName })}
            isLoading={pendingUserId === player.userId}
            onPress={() => confirmBlockChange({ action: 'unblock', player })}
          />
        )}
      />
    </>
  );
}

import { fetchBlockedPlayers } from '@data/endpoints/blocks';
import { queryKeys } from '@data/query/queryKeys';
import { Button } from '@ui/shared/components/Button';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { ListRow } from '@ui/shared/components/ListRow';
import { OfflineBanner } from '@ui/shared/components/OfflineBanner';
import { PagedRowList } from '@ui/shared/components/PagedRowList';
import { ProfileAvatarButton } from '@ui/shared/components/ProfileAvatarButton';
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
          <ListRow
            leading={<ProfileAvatarButton player={player} />}
            title={player.displayName}
            trailing={
              <Button
                variant="secondary"
                isCompact
                label={t('safety.unblock.confirm')}
                accessibilityLabel={t('safety.unblock.action', { name: player.displayName })}
                isLoading={pendingUserId === player.userId}
                requiresNetwork
                onPress={() => confirmBlockChange({ action: 'unblock', player })}
              />
            }
          />
        )}
      />
    </>
  );
}

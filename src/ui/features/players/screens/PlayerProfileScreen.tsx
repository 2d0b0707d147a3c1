import { fetchPlayer } from '@data/endpoints/players';
import { queryKeys } from '@data/query/queryKeys';
import { useQuery } from '@tanstack/react-query';
import { Notice } from '@ui/shared/components/Notice';
import { OfflineBanner } from '@ui/shared/components/OfflineBanner';
import { PlayerCard } from '@ui/shared/components/PlayerCard';
import { QueryContent } from '@ui/shared/components/QueryContent';
import { ScreenScrollView } from '@ui/shared/components/ScreenScrollView';
import { useAccount } from '@ui/shared/context/AccountContext';
import { useServices } from '@ui/shared/context/ServicesContext';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageActionBar } from '../components/MessageActionBar';
import { PlayerCardSkeleton } from '../components/PlayerCardSkeleton';
import { SafetyCard } from '../components/SafetyCard';

export function PlayerProfileScreen({ route }: ScreenProps<'PlayerProfile'>): ReactNode {
  const { userId } = route.params;
  const { t } = useTranslation();
  const { api } = useServices();
  const isViewer = useAccount().userId === userId;
  const query = useQuery({
    queryKey: queryKeys.player(userId),
    queryFn: () => fetchPlayer(api, userId),
  });

  return (
    <QueryContent query={query} skeleton={<PlayerCardSkeleton />}>
      {player => (
        <>
          <ScreenScrollView>
            <OfflineBanner savedAtMs={query.dataUpdatedAt} />
            <PlayerCard player={player} />
            {isViewer && <Notice message={t('players.ownProfile')} />}
            {player.isBlocked && (
              <Notice tone="danger" icon="cancel" message={t('players.blocked')} />
            )}
            {!isViewer && <SafetyCard player={player} />}
          </ScreenScrollView>
          {!isViewer && !player.isBlocked && <MessageActionBar userId={userId} />}
        </>
      )}
    </QueryContent>
  );
}

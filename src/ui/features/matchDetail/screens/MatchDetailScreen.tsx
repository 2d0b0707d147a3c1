import { QueryContent } from '@ui/shared/components/QueryContent';
import { useLiveUpdates } from '@ui/shared/hooks/useLiveUpdates';
import { useRefreshControl } from '@ui/shared/hooks/useRefreshControl';
import { useMatchQuery } from '@ui/shared/matches/useMatchQuery';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import type { ReactNode } from 'react';

import { MatchDetailContent } from '../components/MatchDetailContent';
import { MatchDetailSkeleton } from '../components/MatchDetailSkeleton';

export function MatchDetailScreen({ route }: ScreenProps<'MatchDetail'>): ReactNode {
  const { matchId } = route.params;
  const query = useMatchQuery(matchId);
  useLiveUpdates('match', matchId);
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <QueryContent query={query} skeleton={<MatchDetailSkeleton />}>
      {match => (
        <MatchDetailContent
          key={match.id}
          match={match}
          savedAtMs={query.dataUpdatedAt}
          refreshControl={refreshControl}
        />
      )}
    </QueryContent>
  );
}

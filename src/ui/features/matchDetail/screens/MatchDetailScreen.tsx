import { HeroScrollView } from '@ui/shared/components/HeroScrollView';
import { OfflineBanner } from '@ui/shared/components/OfflineBanner';
import { QueryContent } from '@ui/shared/components/QueryContent';
import { useLiveUpdates } from '@ui/shared/hooks/useLiveUpdates';
import { useRefreshControl } from '@ui/shared/hooks/useRefreshControl';
import { useMatchQuery } from '@ui/shared/matches/useMatchQuery';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import type { ReactNode } from 'react';

import { MatchActionBar } from '../components/MatchActionBar';
import { MatchDetailSkeleton } from '../components/MatchDetailSkeleton';
import { MatchFactsCard } from '../components/MatchFactsCard';
import { MatchHeadline } from '../components/MatchHeadline';
import { NotesCard } from '../components/NotesCard';
import { RosterCard } from '../components/RosterCard';
import { VenueCard } from '../components/VenueCard';
import { WaitlistSection } from '../components/WaitlistSection';

export function MatchDetailScreen({ route }: ScreenProps<'MatchDetail'>): ReactNode {
  const { matchId } = route.params;
  const query = useMatchQuery(matchId);
  useLiveUpdates('match', matchId);
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <QueryContent query={query} skeleton={<MatchDetailSkeleton />}>
      {match => (
        <>
          <HeroScrollView
            title={match.title}
            hero={<MatchHeadline match={match} />}
            refreshControl={refreshControl}
          >
            <OfflineBanner savedAtMs={query.dataUpdatedAt} />
            <MatchFactsCard match={match} />
            <VenueCard match={match} />
            <RosterCard match={match} />
            <NotesCard notes={match.notes} />
            <WaitlistSection match={match} />
          </HeroScrollView>
          <MatchActionBar match={match} />
        </>
      )}
    </QueryContent>
  );
}

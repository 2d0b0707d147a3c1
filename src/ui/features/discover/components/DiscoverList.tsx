import { OfflineBanner } from '@ui/shared/components/OfflineBanner';
import { useNow } from '@ui/shared/hooks/useNow';
import { MatchList } from '@ui/shared/matches/MatchList';
import type { ReactNode } from 'react';

import { useDiscoverQuery } from '../hooks/useDiscoverQuery';
import type { DiscoverSearch } from '../hooks/useDiscoverSearch';
import { NoMatches } from './NoMatches';

export function DiscoverList({ search }: { search: DiscoverSearch }): ReactNode {
  const { city, filters } = search;
  const query = useDiscoverQuery(city.id, filters);
  const now = useNow();
  return (
    <>
      <OfflineBanner savedAtMs={query.dataUpdatedAt} hasMargin />
      <MatchList
        // A new search starts at the top.
        key={JSON.stringify([city.id, filters])}
        query={query}
        cityCenter={city}
        startsAfter={now}
        emptyState={<NoMatches search={search} />}
      />
    </>
  );
}

import { fetchMatchMap } from '@data/endpoints/discover';
import { queryKeys } from '@data/query/queryKeys';
import { hasMatchStarted } from '@domain/matches';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { OfflineBanner } from '@ui/shared/components/OfflineBanner';
import { QueryContent } from '@ui/shared/components/QueryContent';
import { ScreenScrollView } from '@ui/shared/components/ScreenScrollView';
import { Skeleton } from '@ui/shared/components/Skeleton';
import { Column } from '@ui/shared/components/Stack';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import { useNow } from '@ui/shared/hooks/useNow';
import type { MapViewProps } from '@ui/shared/maps/MapViewProps';
import { createThemedStyles } from '@ui/shared/theme';
import type { ComponentType, ReactNode } from 'react';

import type { DiscoverSearch } from '../hooks/useDiscoverSearch';
import { MapControls } from './MapControls';
import { MatchMarkerMap } from './MatchMarkerMap';
import { NoMatches } from './NoMatches';

interface DiscoverMapProps {
  search: DiscoverSearch;
  MapView: ComponentType<MapViewProps>;
}

export function DiscoverMap({ search, MapView }: DiscoverMapProps): ReactNode {
  const { city, filters } = search;
  const { api } = useServices();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const now = useNow();
  const query = useQuery({
    queryKey: queryKeys.matchMap(city.id, filters),
    queryFn: () => fetchMatchMap(api, city.id, filters),
    // Keeps the native map mounted while the next search loads.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
  const matches = query.data?.items.filter(match => !hasMatchStarted(match, now)) ?? [];
  const skeleton = <Skeleton style={styles.skeleton} />;
  const emptyState = query.isPlaceholderData ? (
    skeleton
  ) : (
    <ScreenScrollView>
      <NoMatches search={search} />
    </ScreenScrollView>
  );

  return (
    <Column gap="sm" isFlexible>
      <OfflineBanner savedAtMs={query.dataUpdatedAt} hasMargin />
      <QueryContent query={query} skeleton={skeleton}>
        {({ isTruncated }) =>
          matches.length === 0 ? (
            emptyState
          ) : (
            <Column isFlexible>
              <MatchMarkerMap search={search} matches={matches} MapView={MapView} />
              <MapControls
                isLoading={query.isPlaceholderData}
                isTruncated={isTruncated}
                onLocate={search.selectCity}
              />
            </Column>
          )
        }
      </QueryContent>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  skeleton: { flex: 1, backgroundColor: colors.surfaceRaised },
}));

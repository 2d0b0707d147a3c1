import { countActiveFilters, DEFAULT_FILTERS } from '@domain/discoverFilters';
import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import { MatchListSkeleton } from '@ui/shared/matches/MatchListSkeleton';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscoverQuery } from '../hooks/useDiscoverQuery';
import type { DiscoverSearch } from '../hooks/useDiscoverSearch';
import { NearbyCities } from './NearbyCities';

interface NoMatchesProps {
  search: DiscoverSearch;
}

function EmptyArea({ search: { city, filters, replaceSearch } }: NoMatchesProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRadius } = useFormatters();
  return (
    <>
      <EmptyState
        icon="soccer-field"
        title={t('discover.emptyArea.title')}
        message={t('discover.emptyArea.message', {
          distance: formatRadius(filters.radiusKm),
          city: city.name,
        })}
        action={{
          icon: 'plus',
          label: t('common.createMatch'),
          requiresNetwork: true,
          onPress: () => navigation.navigate('CreateMatch', { city }),
        }}
      />
      {/* A city's count is that of the default filters. */}
      <NearbyCities
        origin={city}
        onSelect={nearbyCity => replaceSearch(nearbyCity, DEFAULT_FILTERS)}
      />
    </>
  );
}

/** Repeats the search without its filters, to tell whether they or the area are the cause. */
function EmptyFilteredSearch({ search }: NoMatchesProps): ReactNode {
  const { t } = useTranslation();
  const clearedFilters = {
    ...DEFAULT_FILTERS,
    radiusKm: Math.max(DEFAULT_FILTERS.radiusKm, search.filters.radiusKm),
  };
  const areaQuery = useDiscoverQuery(search.city.id, clearedFilters);

  if (areaQuery.isLoading) {
    return <MatchListSkeleton />;
  }
  if (areaQuery.data?.length === 0) {
    return <EmptyArea search={search} />;
  }
  return (
    <EmptyState
      icon="filter-off-outline"
      title={t('discover.emptyFilters.title')}
      message={areaQuery.data && t('discover.emptyFilters.message', { city: search.city.name })}
      action={{
        label: t('discover.emptyFilters.action'),
        onPress: () => search.updateFilters(clearedFilters),
      }}
    />
  );
}

export function NoMatches({ search }: NoMatchesProps): ReactNode {
  return countActiveFilters(search.filters) === 0 ? (
    <EmptyArea search={search} />
  ) : (
    <EmptyFilteredSearch search={search} />
  );
}

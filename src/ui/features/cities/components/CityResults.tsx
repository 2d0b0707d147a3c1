import { searchCities } from '@data/endpoints/cities';
import { queryKeys } from '@data/query/queryKeys';
import type { City } from '@sidefoot/api-contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { CityRow } from '@ui/shared/cities/CityRow';
import { CitySection } from '@ui/shared/cities/CitySection';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { QueryContent } from '@ui/shared/components/QueryContent';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface CityResultsProps {
  searchText: string;
  /** Shown until the first response. After that, results stay until the next ones replace them. */
  initialContent: ReactNode;
  onSelect: (city: City) => void;
}

export function CityResults({ searchText, initialContent, onSelect }: CityResultsProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const isOnline = useIsOnline();
  const query = useQuery({
    queryKey: queryKeys.citySearch(searchText),
    queryFn: () => searchCities(api, searchText),
    // Offline, the results of an earlier text would never be replaced.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });

  return (
    <QueryContent query={query} skeleton={initialContent}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon="map-search-outline"
            title={t('cities.noResultsTitle')}
            message={t('cities.noResultsMessage')}
          />
        ) : (
          <CitySection title={t('cities.resultsHeading')}>
            {items.map(city => (
              <CityRow key={city.id} city={city} searchText={searchText} onSelect={onSelect} />
            ))}
          </CitySection>
        )
      }
    </QueryContent>
  );
}

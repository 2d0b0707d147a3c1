import { searchCities } from '@data/endpoints/cities';
import { queryKeys } from '@data/query/queryKeys';
import type { City } from '@sidefoot/api-contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { AppText } from '@ui/shared/components/AppText';
import { CardGroup } from '@ui/shared/components/Card';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { OfflineBanner } from '@ui/shared/components/OfflineBanner';
import { QueryContent } from '@ui/shared/components/QueryContent';
import { ScreenScrollView } from '@ui/shared/components/ScreenScrollView';
import { RowListSkeleton } from '@ui/shared/components/Skeleton';
import { Row } from '@ui/shared/components/Stack';
import { useServices } from '@ui/shared/context/ServicesContext';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CityRow } from './CityRow';

interface CityResultsProps {
  searchText: string;
  onSelect: (city: City) => void;
}

export function CityResults({ searchText, onSelect }: CityResultsProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const query = useQuery({
    queryKey: queryKeys.citySearch(searchText),
    queryFn: () => searchCities(api, searchText),
    placeholderData: keepPreviousData,
  });

  return (
    <QueryContent query={query} skeleton={<RowListSkeleton />}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon="map-search-outline"
            title={t('cities.noResultsTitle')}
            message={t('cities.noResultsMessage')}
          />
        ) : (
          <ScreenScrollView>
            <OfflineBanner />
            <Row>
              <AppText variant="label" color="textSecondary" isFlexible>
                {t('cities.resultsHeading')}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {t('cities.countHeading')}
              </AppText>
            </Row>
            <CardGroup>
              {items.map(city => (
                <CityRow key={city.id} city={city} onPress={() => onSelect(city)} />
              ))}
            </CardGroup>
          </ScreenScrollView>
        )
      }
    </QueryContent>
  );
}

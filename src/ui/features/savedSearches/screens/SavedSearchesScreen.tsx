import { fetchSavedSearches } from '@data/endpoints/plusTools';
import { queryKeys } from '@data/query/queryKeys';
import { DEFAULT_FILTERS } from '@domain/discoverFilters';
import { MAX_SAVED_SEARCHES } from '@sidefoot/api-contract/constants';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useCurrentUser } from '@ui/shared/hooks/useCurrentUser';
import { SavedItemList } from '@ui/shared/membership/SavedItemList';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SavedSearchCard } from '../components/SavedSearchCard';

export function SavedSearchesScreen({ navigation }: ScreenProps<'SavedSearches'>): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const { city } = useCurrentUser();
  const query = useQuery({
    queryKey: queryKeys.savedSearches,
    queryFn: () => fetchSavedSearches(api),
  });

  return (
    <SavedItemList
      tool="savedSearches"
      query={query}
      limit={MAX_SAVED_SEARCHES}
      addAction={{
        icon: 'plus',
        label: t('savedSearches.create'),
        requiresNetwork: true,
        onPress: () => navigation.navigate('NewSavedSearch', { city, filters: DEFAULT_FILTERS }),
      }}
      renderItem={(search, isDisabled) => (
        <SavedSearchCard key={search.id} search={search} isDisabled={isDisabled} />
      )}
    />
  );
}

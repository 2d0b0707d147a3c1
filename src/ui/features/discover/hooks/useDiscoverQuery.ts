import { discoverMatches } from '@data/endpoints/discover';
import { queryKeys } from '@data/query/queryKeys';
import type { DiscoverFilters } from '@domain/discoverFilters';
import type { Match } from '@sidefoot/api-contract';
import { useServices } from '@ui/shared/context/ServicesContext';
import { usePagedQuery, type PagedQuery } from '@ui/shared/hooks/usePagedQuery';

export function useDiscoverQuery(cityId: string, filters: DiscoverFilters): PagedQuery<Match> {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: queryKeys.discover(cityId, filters),
    fetchPage: cursor => discoverMatches(api, cityId, filters, cursor),
  });
}

import { fetchMembership } from '@data/endpoints/membership';
import { queryKeys } from '@data/query/queryKeys';
import { getRefetchDelayMs } from '@domain/membership';
import type { Membership } from '@sidefoot/api-contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';

export function useMembershipQuery(): UseQueryResult<Membership> {
  const { api, clock } = useServices();
  return useQuery({
    queryKey: queryKeys.membership,
    queryFn: () => fetchMembership(api),
    refetchInterval: ({ state }) => state.data && getRefetchDelayMs(state.data, clock.now()),
  });
}

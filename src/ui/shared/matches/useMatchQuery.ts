import { fetchMatch } from '@data/endpoints/matches';
import { queryKeys } from '@data/query/queryKeys';
import type { MatchDetail } from '@sidefoot/api-contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';

export function useMatchQuery(matchId: string): UseQueryResult<MatchDetail> {
  const { api } = useServices();
  return useQuery({ queryKey: queryKeys.match(matchId), queryFn: () => fetchMatch(api, matchId) });
}

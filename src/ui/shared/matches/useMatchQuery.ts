import { fetchMatch } from '@data/endpoints/matches';
import { findListedMatch } from '@data/query/findListedMatch';
import { queryKeys } from '@data/query/queryKeys';
import type { MatchDetail } from '@sidefoot/api-contract';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { useIsOnline } from '../hooks/useIsOnline';

/** Offline, a match that was never opened comes from a cached list, with an empty roster. */
export function useMatchQuery(matchId: string): UseQueryResult<MatchDetail> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const listed = useIsOnline() ? undefined : findListedMatch(queryClient, matchId);
  return useQuery<MatchDetail>({
    queryKey: queryKeys.match(matchId),
    queryFn: () => fetchMatch(api, matchId),
    initialData: listed && { ...listed.match, roster: [], hidden: false },
    initialDataUpdatedAt: listed?.updatedAtMs,
  });
}

import type { Match } from '@sidefoot/api-contract';
import type { QueryClient } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';

/** The data of a query under allMatches: a paged list, a single list, or something else. */
interface MatchQueryData {
  pages?: MatchQueryData[];
  items?: Match[];
}

interface ListedMatch {
  match: Match;
  updatedAtMs: number;
}

function listMatches(data: MatchQueryData | undefined): Match[] {
  return data?.pages?.flatMap(listMatches) ?? data?.items ?? [];
}

/** Returns the newest copy of the match in any cached list. */
export function findListedMatch(
  queryClient: QueryClient,
  matchId: string,
): ListedMatch | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKeys.allMatches })
    .flatMap(({ state }) =>
      listMatches(state.data as MatchQueryData | undefined)
        .filter(match => match.id === matchId)
        .map(match => ({ match, updatedAtMs: state.dataUpdatedAt })),
    )
    .sort((first, second) => second.updatedAtMs - first.updatedAtMs)[0];
}

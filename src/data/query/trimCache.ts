import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { PERSISTED_CACHE_TTL_MS } from './cachePolicies';
import { queryKeys } from './queryKeys';

/** In JSON characters, of up to 3 bytes each. Android cannot read a stored value of more than 2 MB. */
export const MAX_CACHE_LENGTH = 650_000;
/** Keeps one long list from filling the cache. */
const MAX_PAGES_PER_QUERY = 10;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/** No screen opens without the current user, so it is removed last. */
function getRetentionOrder({ queryKey, state }: PersistedQuery): number {
  return queryKey[0] === queryKeys.currentUser[0] ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
}

function trimPages(query: PersistedQuery): PersistedQuery {
  const { pages, pageParams } = (query.state.data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) {
    return query;
  }
  const data = {
    pages: pages.slice(0, MAX_PAGES_PER_QUERY),
    pageParams: pageParams.slice(0, MAX_PAGES_PER_QUERY),
  };
  return { ...query, state: { ...query.state, data } };
}

function replaceQueries(client: PersistedClient, queries: PersistedQuery[]): PersistedClient {
  return { ...client, clientState: { ...client.clientState, queries } };
}

/** The persister's maxAge applies only to the whole cache, which every write renews. */
export function removeExpiredQueries(client: PersistedClient, nowMs: number): PersistedClient {
  return replaceQueries(
    client,
    client.clientState.queries.filter(
      query => nowMs - getRetentionOrder(query) <= PERSISTED_CACHE_TTL_MS,
    ),
  );
}

/** Removes the oldest queries until the others fit in MAX_CACHE_LENGTH. */
export function limitCacheSize(client: PersistedClient): PersistedClient {
  const newestFirst = client.clientState.queries
    .map(trimPages)
    .sort((first, second) => getRetentionOrder(second) - getRetentionOrder(first));
  const keptQueries: PersistedQuery[] = [];
  let totalLength = 0;
  for (const query of newestFirst) {
    totalLength += JSON.stringify(query).length;
    if (totalLength > MAX_CACHE_LENGTH) {
      break;
    }
    keptQueries.push(query);
  }
  return replaceQueries(client, keptQueries);
}

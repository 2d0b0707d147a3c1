import { dehydrate, QueryClient } from '@tanstack/react-query';

import { limitCacheSize, MAX_CACHE_LENGTH, removeExpiredQueries } from './trimCache';

const DAY_MS = 24 * 60 * 60_000;
const LARGE_DATA = 'x'.repeat(MAX_CACHE_LENGTH * 0.4);

function createCache(updateDaysByKey: Record<string, number>, data: unknown = 'data') {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  for (const [key, day] of Object.entries(updateDaysByKey)) {
    queryClient.setQueryData([key], data, { updatedAt: day * DAY_MS });
  }
  return { timestamp: 0, buster: '', clientState: dehydrate(queryClient) };
}

const listKeys = cache => cache.clientState.queries.map(query => query.queryKey[0]);

it('removes a query that is more than 7 days old', () => {
  expect(listKeys(removeExpiredQueries(createCache({ expired: 1, kept: 2 }), 9 * DAY_MS))).toEqual([
    'kept',
  ]);
});

it('removes the oldest query when the cache is full', () => {
  expect(
    listKeys(limitCacheSize(createCache({ middle: 2, oldest: 1, newest: 3 }, LARGE_DATA))),
  ).toEqual(['newest', 'middle']);
});

it('keeps the current user although it is the oldest query', () => {
  expect(
    listKeys(limitCacheSize(createCache({ currentUser: 1, middle: 2, newest: 3 }, LARGE_DATA))),
  ).toEqual(['currentUser', 'newest']);
});

it('keeps the first 10 pages of a list', () => {
  const pages = Array.from({ length: 12 }, (_, index) => index);

  const [query] = limitCacheSize(createCache({ list: 1 }, { pages, pageParams: pages })).clientState
    .queries;

  expect(query.state.data).toEqual({ pages: pages.slice(0, 10), pageParams: pages.slice(0, 10) });
});

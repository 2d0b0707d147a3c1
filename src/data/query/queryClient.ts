import { QueryClient } from '@tanstack/react-query';

import { CACHE_POLICIES, PERSISTED_CACHE_TTL_MS } from './cachePolicies';

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // ApiClient already retries once.
      queries: { retry: false },
      // By default an offline mutation is queued. It must fail at once instead.
      mutations: { networkMode: 'always' },
    },
  });
  for (const [rootKey, { staleTimeMs, isPersisted }] of Object.entries(CACHE_POLICIES)) {
    queryClient.setQueryDefaults([rootKey], {
      staleTime: staleTimeMs,
      ...(isPersisted && { gcTime: PERSISTED_CACHE_TTL_MS }),
    });
  }
  return queryClient;
}

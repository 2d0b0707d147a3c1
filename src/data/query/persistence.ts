import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import type { AccountStorage } from '../accountStorage';
import { CACHE_POLICIES, PERSISTED_CACHE_TTL_MS } from './cachePolicies';
import { limitCacheSize, removeExpiredQueries } from './trimCache';

/** Increment it when the shape of a persisted response changes. The old cache is then discarded. */
const CACHE_FORMAT_VERSION = '1';

/** Checks for data rather than success, so that a failed refetch does not drop a saved result. */
function shouldPersistQuery({ queryKey, state }: Query): boolean {
  return state.data !== undefined && CACHE_POLICIES[String(queryKey[0])]?.isPersisted === true;
}

export function createPersistOptions(
  storage: AccountStorage,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: 'queryCache',
      serialize: client => JSON.stringify(limitCacheSize(client)),
      // Date.now is the clock of dataUpdatedAt.
      deserialize: json => removeExpiredQueries(JSON.parse(json) as PersistedClient, Date.now()),
    }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: PERSISTED_CACHE_TTL_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      shouldDehydrateMutation: () => false,
    },
  };
}

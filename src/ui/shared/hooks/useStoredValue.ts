import { queryKeys } from '@data/query/queryKeys';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { useAccount } from '../context/AccountContext';
import { useServices } from '../context/ServicesContext';

export interface StoredValue<Value> {
  value: Value;
  /** True until the storage has been read; value is the default until then. */
  isLoading: boolean;
  storeValue: (value: Value) => void;
  /** Derives the value from the latest one, after the storage has been read. */
  updateValue: (update: (current: Value) => Value) => void;
}

/** A JSON value of the account that survives restarts and, unlike the query cache, never expires. */
export function useStoredValue<Value>(key: string, defaultValue: Value): StoredValue<Value> {
  const { errorReporter } = useServices();
  const { storage } = useAccount();
  const queryClient = useQueryClient();
  const options = useMemo(
    () =>
      queryOptions({
        queryKey: queryKeys.storedValue(key),
        queryFn: async () => JSON.parse((await storage.getItem(key)) ?? 'null') as Value | null,
        networkMode: 'always',
      }),
    [key, storage],
  );
  const { data, isPending } = useQuery(options);
  const storeValue = useCallback(
    (value: Value) => {
      queryClient.setQueryData(queryKeys.storedValue(key), value);
      storage.setItem(key, JSON.stringify(value)).catch(errorReporter.reportError);
    },
    [errorReporter, key, queryClient, storage],
  );
  const updateValue = useCallback(
    (update: (current: Value) => Value) => {
      void queryClient
        .query(options)
        .catch(errorReporter.reportError)
        // Read again, because another update may have run since the query resolved.
        .then(() => storeValue(update(queryClient.getQueryData(options.queryKey) ?? defaultValue)));
    },
    [defaultValue, errorReporter, options, queryClient, storeValue],
  );
  return { value: data ?? defaultValue, isLoading: isPending, storeValue, updateValue };
}

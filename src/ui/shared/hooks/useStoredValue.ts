import { queryKeys } from '@data/query/queryKeys';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAccount } from '../context/AccountContext';
import { useServices } from '../context/ServicesContext';

interface StoredValue<Value> {
  value: Value;
  /** True until the storage has been read; value is the default until then. */
  isLoading: boolean;
  storeValue: (value: Value) => void;
}

/** A JSON value of the account that survives restarts and, unlike the query cache, never expires. */
export function useStoredValue<Value>(key: string, defaultValue: Value): StoredValue<Value> {
  const { errorReporter } = useServices();
  const { storage } = useAccount();
  const queryClient = useQueryClient();
  const { data, isPending } = useQuery({
    queryKey: queryKeys.storedValue(key),
    queryFn: async () => JSON.parse((await storage.getItem(key)) ?? 'null') as Value | null,
    networkMode: 'always',
  });
  const storeValue = useCallback(
    (value: Value) => {
      queryClient.setQueryData(queryKeys.storedValue(key), value);
      storage.setItem(key, JSON.stringify(value)).catch(errorReporter.reportError);
    },
    [errorReporter, key, queryClient, storage],
  );
  return { value: data ?? defaultValue, isLoading: isPending, storeValue };
}

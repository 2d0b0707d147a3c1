import type { ApiClient } from '@data/api/ApiClient';
import { refetchAfterChange } from '@data/query/refetchAfterChange';
import {
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { useShowError } from './useShowError';

/** A write that refetches the queries under outdatedKey, and stays pending until they show its result. A failure is shown as a toast. */
export function useApiMutation<Input = void>(
  outdatedKey: QueryKey,
  sendRequest: (api: ApiClient, input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const showError = useShowError();

  return useMutation({
    mutationFn: (input: Input) => sendRequest(api, input),
    onSuccess: () => refetchAfterChange(queryClient, outdatedKey),
    onError(error) {
      showError(error);
      // A rejection usually means that the cached data is out of date.
      void refetchAfterChange(queryClient, outdatedKey);
    },
  });
}

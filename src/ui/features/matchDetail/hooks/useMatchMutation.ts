import type { ApiClient } from '@data/api/ApiClient';
import { queryKeys } from '@data/query/queryKeys';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useShowError } from '@ui/shared/hooks/useShowError';

/** A change to a match. After a success it stays pending until the screens show the result. */
export function useMatchMutation<Input = void>(
  sendRequest: (api: ApiClient, input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const showError = useShowError();
  const refetchMatches = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: queryKeys.allMatches });

  return useMutation({
    mutationFn: (input: Input) => sendRequest(api, input),
    onSuccess: refetchMatches,
    onError(error) {
      showError(error);
      // A rejection usually means that the cached match is out of date.
      void refetchMatches();
    },
  });
}

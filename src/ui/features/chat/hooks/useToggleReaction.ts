import { useMutation } from '@tanstack/react-query';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useShowError } from '@ui/shared/hooks/useShowError';

/** The server's reaction.changed event refreshes the count. */
export function useToggleReaction(): (messageId: string) => void {
  const { realtime } = useServices();
  const showError = useShowError();
  return useMutation({
    mutationFn: (messageId: string) => realtime.sendRequest('reaction.toggle', { messageId }),
    onError: showError,
  }).mutate;
}

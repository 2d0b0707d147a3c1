import { usePermission } from '@ui/shared/hooks/usePermission';
import { useShowError } from '@ui/shared/hooks/useShowError';

/** Returns a function that asks for push permission, unless the user has already answered. */
export function useAlertPermission(): () => void {
  const { status, requestPermission } = usePermission('notifications');
  const showError = useShowError();
  return () => {
    if (status === 'denied') {
      requestPermission().catch(showError);
    }
  };
}

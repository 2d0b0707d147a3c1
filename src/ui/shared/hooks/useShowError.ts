import { ApiError, NetworkError } from '@data/api/errors';

import { useShowToast } from '../components/ToastProvider';
import { useServices } from '../context/ServicesContext';
import { i18n } from '../i18n';

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) {
    return error.body.userMessage;
  }
  return i18n.t(
    error instanceof NetworkError ? 'common.errors.network' : 'common.errors.unexpected',
  );
}

/** Returns a function that shows a failure as a toast, and reports it unless a request caused it. */
export function useShowError(): (error: unknown) => void {
  const { errorReporter } = useServices();
  const showToast = useShowToast();
  return error => {
    showToast(getErrorMessage(error));
    if (!(error instanceof ApiError || error instanceof NetworkError)) {
      errorReporter.reportError(error);
    }
  };
}

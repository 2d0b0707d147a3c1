import { useConfirm } from '@ui/shared/components/ConfirmProvider';
import { useServices } from '@ui/shared/context/ServicesContext';
import { getErrorMessage, useShowError } from '@ui/shared/hooks/useShowError';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

/** Returns a function that shows an account_suspended error in a sheet. A toast would close before the support address is read. */
export function useExplainSuspension(): (error: unknown) => void {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const askConfirmation = useConfirm();
  const showError = useShowError();
  return error =>
    askConfirmation({
      title: t('safety.suspension.title'),
      message: getErrorMessage(error),
      confirmLabel: t('safety.suspension.openTerms'),
      cancelLabel: t('common.close'),
      onConfirm: () => void Linking.openURL(`${apiUrl}/terms`).catch(showError),
    });
}

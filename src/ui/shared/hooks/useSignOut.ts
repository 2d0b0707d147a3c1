import { NetworkError } from '@data/api/errors';
import { endSession } from '@data/endpoints/auth';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/ConfirmProvider';
import { useServices } from '../context/ServicesContext';

/** Returns a function that asks for confirmation and then signs the user out. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const { api, errorReporter, sessionStore } = useServices();
  const askConfirmation = useConfirm();

  async function signOut(): Promise<void> {
    const session = sessionStore.getSession();
    try {
      await sessionStore.clearSession();
      if (session) {
        await endSession(api, session.refreshToken);
      }
    } catch (error) {
      // Signing out works offline. The server's session, whose tokens are gone, then expires.
      if (!(error instanceof NetworkError)) {
        errorReporter.reportError(error);
      }
    }
  }

  return () =>
    askConfirmation({
      title: t('profile.signOutTitle'),
      message: t('profile.signOutMessage'),
      confirmLabel: t('profile.signOut'),
      isDestructive: true,
      onConfirm: () => void signOut(),
    });
}

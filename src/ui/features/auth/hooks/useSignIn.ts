import { hasErrorCode } from '@data/api/errors';
import { verifyCredentials } from '@data/endpoints/auth';
import { useNavigation } from '@react-navigation/native';
import type { VerifyBody } from '@sidefoot/api-contract';
import { useServices } from '@ui/shared/context/ServicesContext';

import { useExplainSuspension } from './useExplainSuspension';

/** Returns a function that starts a session, or opens the step that the server asks for first. */
export function useSignIn(): (credentials: VerifyBody) => Promise<void> {
  const navigation = useNavigation();
  const explainSuspension = useExplainSuspension();
  const { api, sessionStore } = useServices();
  return async credentials => {
    try {
      await sessionStore.startSession(await verifyCredentials(api, credentials));
    } catch (error) {
      if (hasErrorCode(error, 'account_suspended')) {
        return explainSuspension(error);
      }
      if (hasErrorCode(error, 'birth_date_required')) {
        navigation.navigate('AgeGate', { credentials });
      } else if (hasErrorCode(error, 'email_code_required') && 'idToken' in credentials) {
        navigation.navigate('EmailSignIn', { identity: credentials });
      } else {
        throw error;
      }
    }
  };
}

import { fetchIdentityProviders } from '@data/endpoints/auth';
import { queryKeys } from '@data/query/queryKeys';
import type { IdentityProvider } from '@sidefoot/api-contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useShowToast } from '@ui/shared/components/ToastProvider';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useShowError } from '@ui/shared/hooks/useShowError';
import { useTranslation } from 'react-i18next';

import { useSignIn } from './useSignIn';

interface SocialSignInState {
  /** Those that the server is configured for and the device supports. */
  providers: IdentityProvider[];
  pendingProvider: IdentityProvider | undefined;
  signInWithProvider: (provider: IdentityProvider) => void;
}

export function useSocialSignIn(): SocialSignInState {
  const { t } = useTranslation();
  const { api, errorReporter, socialSignIn } = useServices();
  const showToast = useShowToast();
  const showError = useShowError();
  const signIn = useSignIn();
  const { data: serverProviders = [] } = useQuery({
    queryKey: queryKeys.identityProviders,
    queryFn: () => fetchIdentityProviders(api),
  });

  const mutation = useMutation({
    async mutationFn(provider: IdentityProvider) {
      const credentials = await socialSignIn
        .requestCredentials(provider)
        .catch((error: unknown) => {
          errorReporter.reportError(error);
          showToast(t('auth.welcome.providerFailed'));
        });
      if (credentials) {
        await signIn(credentials);
      }
    },
    onError: showError,
  });

  return {
    providers: serverProviders.filter(provider => socialSignIn.isProviderSupported(provider)),
    pendingProvider: mutation.isPending ? mutation.variables : undefined,
    signInWithProvider(provider) {
      if (!mutation.isPending) {
        mutation.mutate(provider);
      }
    },
  };
}

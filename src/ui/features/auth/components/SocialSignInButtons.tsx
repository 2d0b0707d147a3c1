import { Button } from '@ui/shared/components/Button';
import { useNativeViews } from '@ui/shared/context/NativeViewsContext';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSocialSignIn } from '../hooks/useSocialSignIn';
import { GoogleLogo } from './GoogleLogo';

export function SocialSignInButtons(): ReactNode {
  const { t } = useTranslation();
  const { AppleButton } = useNativeViews();
  const isOnline = useIsOnline();
  const { providers, pendingProvider, signInWithProvider } = useSocialSignIn();

  return providers.map(provider =>
    // Apple's own button has no loading or disabled state.
    provider === 'apple' && isOnline && pendingProvider !== 'apple' ? (
      <AppleButton key={provider} onPress={() => signInWithProvider(provider)} />
    ) : (
      <Button
        key={provider}
        variant="outline"
        icon={provider === 'apple' ? 'apple' : <GoogleLogo />}
        label={t(`auth.welcome.continueWith.${provider}`)}
        isLoading={pendingProvider === provider}
        requiresNetwork
        onPress={() => signInWithProvider(provider)}
      />
    ),
  );
}

import type { SocialSignIn } from '@domain/SocialSignIn';
import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import type { IdentityCredentials } from '@sidefoot/api-contract';
import { Platform } from 'react-native';

interface GoogleClientIds {
  webClientId: string | undefined;
  iosClientId: string | undefined;
}

async function requestAppleCredentials(): Promise<IdentityCredentials | null> {
  try {
    // The library generates the nonce, and gives Apple its SHA-256 hash.
    const { identityToken, authorizationCode, nonce } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('Apple returned no identityToken or no authorizationCode');
    }
    return { provider: 'apple', idToken: identityToken, authorizationCode, nonce };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

async function requestGoogleCredentials(
  clientIds: GoogleClientIds,
): Promise<IdentityCredentials | null> {
  GoogleSignin.configure(clientIds);
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  // The server issues its own session. Ending Google's shows the account chooser next time.
  await GoogleSignin.signOut();
  if (!response.data.idToken) {
    throw new Error('Google returned no idToken. Check GOOGLE_WEB_CLIENT_ID.');
  }
  return { provider: 'google', idToken: response.data.idToken };
}

export function createSocialSignIn(googleClientIds: GoogleClientIds): SocialSignIn {
  const { webClientId, iosClientId } = googleClientIds;
  const isGoogleConfigured = Boolean(webClientId && (Platform.OS !== 'ios' || iosClientId));
  return {
    isProviderSupported: provider =>
      provider === 'apple' ? appleAuth.isSupported : isGoogleConfigured,
    requestCredentials: provider =>
      provider === 'apple' ? requestAppleCredentials() : requestGoogleCredentials(googleClientIds),
  };
}

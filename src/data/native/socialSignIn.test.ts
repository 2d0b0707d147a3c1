import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import { createSocialSignIn } from './socialSignIn';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    Error: { CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0 },
    performRequest: jest.fn(),
  },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const socialSignIn = createSocialSignIn({ webClientId: 'web', iosClientId: 'ios' });

function createNativeError(code: string) {
  return Object.assign(new Error(code), { code });
}

describe('Apple', () => {
  it('maps a credential', async () => {
    appleAuth.performRequest.mockResolvedValue({
      identityToken: 'jwt',
      authorizationCode: 'code',
      nonce: 'raw',
      user: '1',
    });

    expect(await socialSignIn.requestCredentials('apple')).toEqual({
      provider: 'apple',
      idToken: 'jwt',
      authorizationCode: 'code',
      nonce: 'raw',
    });
  });

  it('returns null when the user cancels', async () => {
    appleAuth.performRequest.mockRejectedValue(createNativeError('1001'));

    expect(await socialSignIn.requestCredentials('apple')).toBeNull();
  });

  it('rejects with any other error', async () => {
    appleAuth.performRequest.mockRejectedValue(createNativeError('1000'));

    await expect(socialSignIn.requestCredentials('apple')).rejects.toThrow('1000');
  });
});

describe('Google', () => {
  it.each([
    [{ webClientId: '', iosClientId: 'ios' }, false],
    [{ webClientId: 'web', iosClientId: '' }, Platform.OS === 'android'],
    [{ webClientId: 'web', iosClientId: 'ios' }, true],
  ])('with %o is supported: %s', (clientIds, isSupported) => {
    expect(createSocialSignIn(clientIds).isProviderSupported('google')).toBe(isSupported);
  });

  it('maps a credential', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'jwt' } });

    expect(await socialSignIn.requestCredentials('google')).toEqual({
      provider: 'google',
      idToken: 'jwt',
    });
  });

  it('returns null when the user cancels', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await socialSignIn.requestCredentials('google')).toBeNull();
  });

  it('rejects a response without an idToken', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: null } });

    await expect(socialSignIn.requestCredentials('google')).rejects.toThrow('no idToken');
  });
});

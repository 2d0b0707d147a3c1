import { setGenericPassword } from 'react-native-keychain';

import { createMemoryStorage } from '../../../test/app/testDevice';
import { createSecureStorage } from './secureStorage';

const mockKeychain = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: async ({ service }) => mockKeychain.get(service) ?? false,
  resetGenericPassword: async ({ service }) => mockKeychain.delete(service),
  setGenericPassword: jest.fn(async (username, password, { service }) =>
    mockKeychain.set(service, { username, password }),
  ),
}));

it('returns a secret until it is removed', async () => {
  const storage = createSecureStorage(createMemoryStorage());
  await storage.setSecret('session', 'token');
  expect(await storage.getSecret('session')).toBe('token');

  await storage.removeSecret('session');

  expect(await storage.getSecret('session')).toBeNull();
});

it('erases the secret of a previous installation', async () => {
  await createSecureStorage(createMemoryStorage()).setSecret('session', 'token');

  expect(await createSecureStorage(createMemoryStorage()).getSecret('session')).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

it('rejects when the keychain cannot be written', async () => {
  setGenericPassword.mockRejectedValueOnce(new Error('Keystore is locked'));

  await expect(
    createSecureStorage(createMemoryStorage()).setSecret('session', 'token'),
  ).rejects.toThrow('Keystore is locked');
});

import { act, screen, waitFor } from '@testing-library/react-native';

import {
  pressButton,
  renderApp,
  restartApp,
  server,
  setUpAppTests,
  type TestDevice,
} from '../../../../test/app';

setUpAppTests();
beforeAll(async () => {
  await server.createTestMatch({ title: 'Cached Game', notes: 'Bring a light shirt' });
});

async function readAccountData({ keyValueStorage }: TestDevice) {
  const keys = (await keyValueStorage.getAllKeys()).filter(key => key.startsWith('account:'));
  return (await Promise.all(keys.map(key => keyValueStorage.getItem(key)))).join();
}

async function restartOffline() {
  const { device } = await renderApp({ user: await server.createTestUser() });
  await waitFor(async () => expect(await readAccountData(device)).toContain('Cached Game'));
  act(() => device.networkMonitor.setConnected(false));
  return restartApp(device);
}

it('acceptance check 12: shows the cached list under the Offline banner, and disables Join', async () => {
  await restartOffline();

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  await pressButton(/Cached Game/);

  expect(await screen.findByRole('button', { name: 'Join match' })).toBeDisabled();
});

it('opens the details of a cached result that was never opened online', async () => {
  await restartOffline();

  await pressButton(/Cached Game/);

  expect(await screen.findByText('Bring a light shirt')).toBeOnTheScreen();
});

it('disables Create', async () => {
  await restartOffline();

  expect(await screen.findByRole('button', { name: 'Create a match' })).toBeDisabled();
});

it('hides a cached match that has started since', async () => {
  const { device } = await restartOffline();
  device.clock.setTime('2027-01-10T00:00:00Z');

  await restartApp(device);

  expect(await screen.findByText(/^No matches/)).toBeOnTheScreen();
});

it('refetches by itself when the network returns', async () => {
  const { device } = await restartOffline();
  await screen.findByText('Offline');
  await server.createTestMatch({ title: 'New Game' });

  act(() => device.networkMonitor.setConnected(true));

  expect(await screen.findByText('New Game')).toBeOnTheScreen();
  expect(screen.queryByText('Offline')).toBeNull();
});

it('shows the next account none of the cached data', async () => {
  const { device, services } = await restartOffline();
  await screen.findByText('Cached Game');
  const nextSession = await server.createTestSession((await server.createTestUser()).id);

  await act(() => services.sessionStore.clearSession());
  await act(() => services.sessionStore.startSession(nextSession));

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(await readAccountData(device)).not.toContain('Cached Game');
});

import { SessionStore } from '@data/api/SessionStore';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { screen, waitFor } from '@testing-library/react-native';

import {
  createTestDevice,
  openScreen,
  pressButton,
  pressDialogButton,
  renderApp,
  server,
  setUpAppTests,
} from '../../../test/app';

setUpAppTests();

describe('an error in a component', () => {
  const componentError = new Error('Effect failed');

  async function renderCrashingApp() {
    const device = { ...createTestDevice(), errorReporter: { reportError: jest.fn() } };
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    const failingMethod = jest.spyOn(device.push, 'onNotificationOpen').mockImplementation(() => {
      throw componentError;
    });
    await renderApp({ device });
    return { device, failingMethod };
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('is reported', async () => {
    const { device } = await renderCrashingApp();

    expect(device.errorReporter.reportError).toHaveBeenCalledWith(
      componentError,
      expect.anything(),
    );
  });

  it('shows a screen from which the app restarts', async () => {
    const { failingMethod } = await renderCrashingApp();
    failingMethod.mockRestore();

    await pressButton('Retry');

    expect(await screen.findByText('Continue with email')).toBeOnTheScreen();
  });
});

describe('the screen behind a sheet', () => {
  async function openSignOutSheet() {
    await renderApp({ user: await server.createTestUser() });
    openScreen('Settings');
    await screen.findByRole('button', { name: /Delete account/ });
    await pressButton(/Sign out/);
    await screen.findByTestId('sheet');
  }

  it('is hidden from screen readers', async () => {
    await openSignOutSheet();

    expect(screen.queryByRole('button', { name: /Delete account/ })).toBeNull();
  });

  it('is accessible again when the sheet closes', async () => {
    await openSignOutSheet();

    await pressDialogButton('Cancel');

    expect(screen.getByRole('button', { name: /Delete account/ })).toBeOnTheScreen();
  });
});

it('offers sign-out when the account cannot be loaded', async () => {
  const device = createTestDevice();
  const user = await server.createTestUser();
  await new SessionStore(device.secureStorage).startSession(
    await server.createTestSession(user.id),
  );
  await renderApp({ device: { ...device, apiUrl: `${device.apiUrl}/missing` } });

  await pressButton('Sign out');
  await pressDialogButton('Sign out');

  expect(await screen.findByText('Continue with email')).toBeOnTheScreen();
});

it('empties the query cache in memory when the session ends', async () => {
  const { services } = await renderApp({ user: await server.createTestUser() });
  const { client } = screen.UNSAFE_getByType(PersistQueryClientProvider).props;

  await services.sessionStore.clearSession();

  await waitFor(() => expect(client.getQueryCache().getAll().length).toBe(0));
});

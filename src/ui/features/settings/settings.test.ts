import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createTestDevice,
  fillField,
  openScreen,
  pressButton,
  pressDialogButton,
  renderApp,
  server,
  setUpAppTests,
} from '../../../../test/app';

setUpAppTests();

async function openSettings(device = createTestDevice()) {
  const user = await server.createTestUser();
  await renderApp({ user, device });
  openScreen('Settings');
  return user;
}

it('saves one notification category and leaves the others', async () => {
  const user = await openSettings();

  fireEvent(await screen.findByLabelText('Chat'), 'valueChange', false);

  await waitFor(async () =>
    expect((await server.sendRequest('GET /me/notification-prefs', { user })).body).toEqual({
      matchUpdates: true,
      chat: false,
      alerts: true,
      groups: true,
    }),
  );
});

it('opens the system settings from a permission that is not allowed', async () => {
  const device = createTestDevice();
  device.permissions.statuses.camera = 'blocked';
  await openSettings(device);

  await pressButton(/Not allowed/);

  expect(device.permissions.settingsOpenCount).toBe(1);
});

it('unblocks a player', async () => {
  const user = await server.createTestUser();
  await server.createTestBlock(user.id, (await server.createTestUser({ displayName: 'Other' })).id);
  await renderApp({ user });
  openScreen('BlockedPlayers');

  await pressButton('Unblock Other');
  await pressDialogButton('Unblock');

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});

it('keeps the account when the confirmation is mistyped', async () => {
  const user = await openSettings();
  await pressButton('Delete account');
  await fillField('Type DELETE to confirm', 'DELET');

  await pressButton('Delete my account');

  expect(await screen.findByText('Type DELETE to delete your account.')).toBeOnTheScreen();
  expect(await server.findStoredUser(user.email)).toMatchObject({ status: 'active' });
});

it('deletes the account and signs out after the typed confirmation', async () => {
  const user = await openSettings();
  await pressButton('Delete account');
  await fillField('Type DELETE to confirm', 'delete ');

  await pressButton('Delete my account');

  expect(await screen.findByRole('button', { name: /with email/ })).toBeOnTheScreen();
  expect(await server.findStoredUser(user.email)).toBeFalsy();
});

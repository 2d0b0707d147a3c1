import { createAppServices } from '@data/appServices';
import { showQueuedPushes } from '@data/pushDelivery';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  createTestDevice,
  openScreen,
  pressButton,
  renderApp,
  server,
  setUpAppTests,
} from '../../../../test/app';

setUpAppTests();

let user, match;
beforeAll(async () => {
  match = await server.createTestMatch({ title: 'Linked Match' });
});
beforeEach(async () => {
  user = await server.createTestUser();
});

function findMatchHeading() {
  return screen.findByRole('heading', { name: 'Linked Match' });
}

function waitForDeviceCount(expectedCount: number) {
  return waitFor(async () =>
    expect(await server.countRegisteredDevices(user.id)).toBe(expectedCount),
  );
}

async function renderRegisteredApp() {
  const device = createTestDevice();
  device.permissions.statuses.notifications = 'granted';
  const app = await renderApp({ user, device });
  await waitForDeviceCount(1);
  return app;
}

it('updates the badge live although the push permission is denied', async () => {
  await renderApp({ user });
  // The first one can arrive through the refetch that follows the socket's connection.
  await server.notifyTestUser(user.id);
  await screen.findByLabelText('Notifications, 1 unread');

  await server.notifyTestUser(user.id);

  expect(await screen.findByLabelText('Notifications, 2 unread')).toBeOnTheScreen();
});

it('marks the notifications as read when the list opens', async () => {
  await server.notifyTestUser(user.id);
  await renderApp({ user });

  openScreen('Notifications');

  await waitFor(async () =>
    expect(await server.listTestNotifications(user.id)).toMatchObject([{ isRead: true }]),
  );
});

it('opens the subject of a row', async () => {
  await server.notifyTestUser(user.id, { body: ['Row text'], path: `/matches/${match.id}` });
  await renderApp({ user });
  openScreen('Notifications');

  await pressButton(/Row text/);

  expect(await findMatchHeading()).toBeOnTheScreen();
});

it('opens the subject of the notification that launched the app', async () => {
  const device = createTestDevice();
  await createAppServices(device).sessionStore.startSession(
    await server.createTestSession(user.id),
  );
  device.push.openNotification(`/matches/${match.id}`);

  await renderApp({ device });

  expect(await findMatchHeading()).toBeOnTheScreen();
});

it('holds a link until the user has signed in', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`sidefoot://matches/${match.id}`);
  const { services } = await renderApp();
  await screen.findByText('Continue with email');

  await services.sessionStore.startSession(await server.createTestSession(user.id));

  expect(await findMatchHeading()).toBeOnTheScreen();
});

it('asks for the push permission only after the first join', async () => {
  const { device } = await renderApp({ user });
  openScreen('MatchDetail', { matchId: match.id });
  await findMatchHeading();
  expect(device.permissions.requestedNames).toEqual([]);

  await pressButton('Join match');

  await waitForDeviceCount(1);
  expect(device.permissions.requestedNames).toEqual(['notifications']);
});

it('unregisters the device when the session is cleared, as after a 401', async () => {
  const { services } = await renderRegisteredApp();

  await act(() => services.sessionStore.clearSession());

  await waitForDeviceCount(0);
});

it('shows a queued push from the background task', async () => {
  const { device } = await renderRegisteredApp();
  screen.unmount();
  await server.notifyTestUser(user.id, { title: 'While closed' });
  await server.runDueJobs();

  await showQueuedPushes(createAppServices(device));

  expect(device.push.shownMessages).toMatchObject([{ title: 'While closed' }]);
});

it('shows a foreground message only when its subject is not on screen', async () => {
  const { device } = await renderApp({ user });
  const message = { title: 'Title', body: 'Body', path: `/matches/${match.id}` };

  device.push.emitMessage({ ...message, id: 'onDiscover' });
  openScreen('MatchDetail', { matchId: match.id });
  device.push.emitMessage({ ...message, id: 'onMatchDetail' });

  expect(device.push.shownMessages).toMatchObject([{ id: 'onDiscover' }]);
});

import notifee, { EventType } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';

import { createMemoryStorage } from '../../../../test/app/testDevice';
import { permissions } from '../permissions';
import NativeApns from '../specs/NativeApns';
import { createAndroidPush } from './androidPush';
import { createIosPush } from './iosPush';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('../permissions', () => ({ permissions: { checkPermission: jest.fn() } }));
jest.mock('../specs/NativeApns', () => ({
  consumeOpenedPath: jest.fn(),
  onNotificationOpen: () => ({ remove: jest.fn() }),
  registerDevice: jest.fn(),
}));

const NOTIFICATION = { data: { path: '/notifications' } };

let listener;
let unsubscribe;

beforeEach(() => {
  listener = jest.fn();
  permissions.checkPermission.mockResolvedValue('granted');
  notifee.getInitialNotification.mockResolvedValue(null);
});
afterEach(() => unsubscribe?.());

function emitEvent(type: EventType) {
  const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;
  handleEvent({ type, detail: { notification: NOTIFICATION } });
}

describe.each([
  ['createIosPush', createIosPush],
  ['createAndroidPush', () => createAndroidPush(createMemoryStorage())],
])('%s', (_name, createPush) => {
  it('has no token without the permission', async () => {
    permissions.checkPermission.mockResolvedValue('blocked');

    expect(await createPush().getToken()).toBeNull();
  });

  it('reports a tap and ignores a dismissal', () => {
    unsubscribe = createPush().onNotificationOpen(listener);

    emitEvent(EventType.DISMISSED);
    emitEvent(EventType.PRESS);

    expect(listener.mock.calls).toEqual([['/notifications']]);
  });

  it('reports a tap that arrived before the first listener', () => {
    const push = createPush();
    emitEvent(EventType.PRESS);

    unsubscribe = push.onNotificationOpen(listener);

    expect(listener.mock.calls).toEqual([['/notifications']]);
  });
});

describe('iOS', () => {
  it.each([
    [true, 'sandbox'],
    [false, 'production'],
  ])('maps isSandbox=%s to %s', async (isSandbox, environment) => {
    NativeApns.registerDevice.mockResolvedValue({ token: 'ab12', isSandbox });

    expect(await createIosPush().getToken()).toEqual({
      platform: 'ios',
      token: 'ab12',
      environment,
    });
  });

  it('rejects when the APNs registration fails', async () => {
    NativeApns.registerDevice.mockRejectedValue(new Error('No entitlement'));

    await expect(createIosPush().getToken()).rejects.toThrow('No entitlement');
  });

  it('reports the APNs notification that launched the app', async () => {
    NativeApns.consumeOpenedPath.mockResolvedValueOnce('/notifications');

    unsubscribe = createIosPush().onNotificationOpen(listener);

    await waitFor(() => expect(listener).toHaveBeenCalledWith('/notifications'));
  });
});

describe('Android', () => {
  it('keeps its token until it is revoked', async () => {
    const push = createAndroidPush(createMemoryStorage());
    const token = await push.getToken();
    expect(await push.getToken()).toEqual(token);

    await push.revokeToken();

    expect(await push.getToken()).not.toEqual(token);
  });

  it('escapes HTML in a notification', async () => {
    await createAndroidPush(createMemoryStorage()).showNotification({
      id: '1',
      title: 'A & B',
      body: '<b>',
      path: '/',
    });

    expect(notifee.displayNotification.mock.lastCall).toMatchObject([
      { title: 'A &amp; B', body: '&lt;b>' },
    ]);
  });

  it('reports the notification that launched the app', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });

    unsubscribe = createAndroidPush(createMemoryStorage()).onNotificationOpen(listener);

    await waitFor(() => expect(listener).toHaveBeenCalledWith('/notifications'));
  });
});

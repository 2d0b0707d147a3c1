import type { AppServices } from '@data/appServices';
import { configure, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { FakeClock } from '../FakeClock';
import { server, startServerProcess, stopServerProcess } from './remoteServer';

export { CITY_IDS } from '../cityIds';
export { server } from './remoteServer';
export * from './renderApp';
export * from './testDevice';

/** Call once at the top of a test file. The file's tests share one server and database. */
export function setUpAppTests() {
  configure({ asyncUtilTimeout: 30_000 });
  beforeAll(startServerProcess);
  beforeEach(() => server.setServerTime(new FakeClock().now()));
  afterAll(stopServerProcess);
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false, busy: false }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Presses a button in the most recently opened sheet. */
export async function pressDialogButton(name: string | RegExp) {
  fireEvent.press(
    await waitFor(() =>
      within(screen.getAllByTestId('sheet').at(-1)).getByRole('button', { name, disabled: false }),
    ),
  );
}

export async function openTab(name: string) {
  // React Navigation gives a tab the button role on iOS.
  fireEvent.press(await screen.findByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name }));
}

export async function waitForSocket({ realtime }: AppServices) {
  await waitFor(() => realtime.sendRequest('session.ping', {}));
}

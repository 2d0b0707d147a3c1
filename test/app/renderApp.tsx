import { createAppServices } from '@data/appServices';
import { act, render, screen } from '@testing-library/react-native';
import { App } from '@ui/app/App';
import { navigationRef } from '@ui/app/navigation/navigationRef';
import type { NativeViews } from '@ui/shared/context/NativeViewsContext';

import { server } from './remoteServer';
import { createTestDevice, type TestDevice } from './testDevice';
import { testViews } from './testViews';

interface RenderOptions {
  /** Starts signed in as this user, on Discover. */
  user?: { id: string };
  device?: TestDevice;
  views?: Partial<NativeViews>;
}

/** Renders the whole app against the real server. */
export async function renderApp({ user, device = createTestDevice(), views }: RenderOptions = {}) {
  const services = createAppServices(device);
  if (user) {
    await services.sessionStore.startSession(await server.createTestSession(user.id));
  }
  render(<App services={services} views={{ ...testViews, ...views }} />);
  if (user) {
    await screen.findByRole('heading', { name: 'Discover' });
  }
  return { device, services };
}

/** Starts the app again with only what the device has stored. */
export function restartApp(device: TestDevice) {
  screen.unmount();
  return renderApp({ device });
}

export function openScreen(...route: Parameters<typeof navigationRef.navigate>) {
  act(() => navigationRef.navigate(...route));
}

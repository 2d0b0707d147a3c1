import { waitFor } from '@testing-library/react-native';

import { FakeNetworkMonitor } from '../../../dev/app/fakes/FakeNetworkMonitor';
import { ConnectivityMonitor } from './ConnectivityMonitor';

const fetchSpy = jest.spyOn(globalThis, 'fetch');
let isOnline: boolean;
let stopMonitoring: () => void;

beforeEach(async () => {
  const monitor = new ConnectivityMonitor('http://sidefoot.example', new FakeNetworkMonitor());
  stopMonitoring = monitor.startMonitoring(state => (isOnline = state));
  fetchSpy.mockRejectedValue(new TypeError('Network request failed'));
  await monitor.probeServer();
});
afterEach(() => stopMonitoring());

it('is offline when the device has a network but the server does not answer', () => {
  expect(isOnline).toBe(false);
});

it('is online again once the server answers a later probe', async () => {
  fetchSpy.mockResolvedValue(new Response(null, { status: 204 }));

  await waitFor(() => expect(isOnline).toBe(true), { timeout: 30_000 });
});

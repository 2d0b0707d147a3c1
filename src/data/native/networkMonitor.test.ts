import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const API_URL = 'https://sidefoot.example';

it('checks reachability against our server', () => {
  createNetworkMonitor(API_URL);

  expect(NetInfo.configure).toHaveBeenCalledWith({ reachabilityUrl: `${API_URL}/health/live` });
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected=%s to %s', (isConnected, expectedValue) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(onChange => onChange({ isConnected }));

  createNetworkMonitor(API_URL).subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expectedValue);
});

import type { NetworkMonitor } from '@domain/NetworkMonitor';
import NetInfo from '@react-native-community/netinfo';

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // Without this, iOS polls a Google host.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health/live` });
  return {
    // null means unknown, which must not disable the app.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}

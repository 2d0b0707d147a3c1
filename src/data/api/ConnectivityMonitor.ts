import type { NetworkMonitor } from '@domain/NetworkMonitor';

import { sendHttpRequest } from './sendHttpRequest';

const PROBE_INTERVAL_MS = 3000;

/** The app is online while the device has a network and the server answers. */
export class ConnectivityMonitor {
  private isDeviceConnected = true;
  private isServerReachable = true;
  private probeTimer?: ReturnType<typeof setTimeout>;
  private onChange?: (isOnline: boolean) => void;

  constructor(
    private readonly apiUrl: string,
    private readonly networkMonitor: NetworkMonitor,
  ) {}

  /** Returns a function that stops monitoring. */
  startMonitoring(onChange: (isOnline: boolean) => void): () => void {
    this.onChange = onChange;
    const unsubscribe = this.networkMonitor.subscribe(isConnected => {
      this.isDeviceConnected = isConnected;
      this.reportState();
      if (isConnected && !this.isServerReachable) {
        void this.probeServer();
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(this.probeTimer);
      this.onChange = undefined;
    };
  }

  /** Call after a request got no answer. Repeats, while the device has a network, until the server answers. */
  async probeServer(): Promise<void> {
    this.isServerReachable = await sendHttpRequest(`${this.apiUrl}/health/live`, {
      method: 'HEAD',
    }).then(
      () => true,
      () => false,
    );
    this.reportState();
    clearTimeout(this.probeTimer);
    if (!this.isServerReachable && this.isDeviceConnected && this.onChange) {
      this.probeTimer = setTimeout(() => void this.probeServer(), PROBE_INTERVAL_MS);
    }
  }

  private reportState(): void {
    this.onChange?.(this.isDeviceConnected && this.isServerReachable);
  }
}

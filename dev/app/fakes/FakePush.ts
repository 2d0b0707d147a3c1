import type { Permissions } from '@domain/Permissions';
import type { Push } from '@domain/Push';
import type { DeviceToken, PushMessage } from '@sidefoot/api-contract';
import { v4 as generateUuid } from 'uuid';

/** Registers as a polling device, so that the server's real messages arrive without APNs. */
export class FakePush implements Push {
  readonly token = generateUuid();
  shownMessages: PushMessage[] = [];
  private launchPath?: string;
  private readonly messageListeners = new Set<(message: PushMessage) => void>();
  private readonly openListeners = new Set<(path: string) => void>();

  /** @param systemPush also shows the messages as the phone's own notifications. */
  constructor(
    private readonly permissions: Permissions,
    private readonly systemPush?: Push,
  ) {}

  async requestPermission(): Promise<void> {
    await this.permissions.requestPermission('notifications');
  }

  async getToken(): Promise<DeviceToken | null> {
    const status = await this.permissions.checkPermission('notifications');
    return status === 'granted' ? { platform: 'android', token: this.token } : null;
  }

  revokeToken(): Promise<void> {
    this.shownMessages = [];
    return Promise.resolve();
  }

  async showNotification(message: PushMessage): Promise<void> {
    this.shownMessages.push(message);
    await this.systemPush?.showNotification(message);
  }

  onMessage(listener: (message: PushMessage) => void): () => void {
    this.messageListeners.add(listener);
    return () => this.messageListeners.delete(listener);
  }

  onNotificationOpen(listener: (path: string) => void): () => void {
    this.openListeners.add(listener);
    const unsubscribeSystem = this.systemPush?.onNotificationOpen(listener);
    if (this.launchPath !== undefined) {
      this.openNotification(this.launchPath);
    }
    return () => {
      this.openListeners.delete(listener);
      unsubscribeSystem?.();
    };
  }

  emitMessage(message: PushMessage): void {
    this.messageListeners.forEach(listener => listener(message));
  }

  /** Simulates a tap. While the app is not running, it is the tap that launches it. */
  openNotification(path: string): void {
    this.launchPath = this.openListeners.size === 0 ? path : undefined;
    this.openListeners.forEach(listener => listener(path));
  }
}

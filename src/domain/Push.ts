import type { DeviceToken, PushMessage } from '@sidefoot/api-contract';

export interface Push {
  requestPermission(): Promise<void>;
  /** Null without the permission. Never shows a prompt. */
  getToken(): Promise<DeviceToken | null>;
  /** Stops delivery without the server's help, and removes the displayed notifications. */
  revokeToken(): Promise<void>;
  /** Shows a local notification. */
  showNotification(message: PushMessage): Promise<void>;
  /** Reports a remote message that arrives in the foreground, where the system shows nothing. Returns a function that unsubscribes. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  /** Reports the path of a tapped notification, also of the one that launched the app. Returns a function that unsubscribes. */
  onNotificationOpen(listener: (path: string) => void): () => void;
}

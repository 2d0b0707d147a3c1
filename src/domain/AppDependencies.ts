import type { Billing } from './Billing';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { DeviceLocale } from './DeviceLocale';
import type { DeviceLocation } from './DeviceLocation';
import type { ErrorReporter } from './ErrorReporter';
import type { KeyValueStorage } from './KeyValueStorage';
import type { MediaPicker } from './MediaPicker';
import type { NetworkMonitor } from './NetworkMonitor';
import type { Permissions } from './Permissions';
import type { Push } from './Push';
import type { SecureStorage } from './SecureStorage';
import type { SocialSignIn } from './SocialSignIn';

/** Everything that the app needs from the device. An entry point supplies it. */
export interface AppDependencies {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  billing: Billing;
  clipboard: Clipboard;
  clock: Clock;
  deviceLocale: DeviceLocale;
  deviceLocation: DeviceLocation;
  errorReporter: ErrorReporter;
  keyValueStorage: KeyValueStorage;
  mediaPicker: MediaPicker;
  networkMonitor: NetworkMonitor;
  permissions: Permissions;
  push: Push;
  secureStorage: SecureStorage;
  socialSignIn: SocialSignIn;
}

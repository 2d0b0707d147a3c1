import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeApnsToken = { token: string; isSandbox: boolean };

export type NativeApnsMessage = { id: string; title: string; body: string; path: string };

export interface Spec extends TurboModule {
  registerDevice(): Promise<NativeApnsToken>;
  unregisterDevice(): Promise<void>;
  /** Returns the path of the last tapped notification, once. */
  consumeOpenedPath(): Promise<string | null>;
  /** Signals that consumeOpenedPath has a result. */
  readonly onNotificationOpen: CodegenTypes.EventEmitter<void>;
  readonly onForegroundMessage: CodegenTypes.EventEmitter<NativeApnsMessage>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('NativeApns');

import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Reads the system-wide Location Services setting. */
  areServicesEnabled(): Promise<boolean>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('NativeLocationServices');

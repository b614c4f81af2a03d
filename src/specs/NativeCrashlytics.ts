import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  recordError(name: string, reason: string, frames: string[]): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeCrashlytics');

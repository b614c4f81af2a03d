import type { AppLifecycle } from './appLifecycle';
import type { Clock } from './clock';
import type { CrashReporter } from './crashReporter';
import type { DeviceInfo } from './deviceInfo';
import type { FirebaseClient } from './firebaseClient';
import type { KeyValueStorage } from './keyValueStorage';
import type { NetworkMonitor } from './networkMonitor';
import type { ShareService } from './shareService';
import type { SignInTokenProvider } from './signInTokenProvider';

/** What the store needs. None of it requires React Native, so the store also runs in Node. */
export interface StoreServices {
  appLifecycle: AppLifecycle;
  clock: Clock;
  crashReporter: CrashReporter;
  firebase: FirebaseClient;
  network: NetworkMonitor;
  signInTokens: SignInTokenProvider;
  storage: KeyValueStorage;
}

/** Every device capability. An entry point builds these and passes them to App. */
export interface Services extends StoreServices {
  deviceInfo: DeviceInfo;
  share: ShareService;
}

import { browserSessionPersistence } from 'firebase/auth';
import { version } from '../../package.json';
import { appLifecycle } from '../../src/services/appLifecycle';
import { systemClock } from '../../src/services/clock';
import { createKeyValueStorage } from '../../src/services/keyValueStorage';
import type { Services } from '../../src/services/services';
import { createEmulatorClient } from '../emulators/emulatorClient';
import { accountChooser } from '../fakes/accountChooser';
import { consoleCrashReporter } from '../fakes/consoleCrashReporter';
import { createPresetTokenProvider } from '../fakes/fakeStoreServices';
import { browserNetworkMonitor } from './browserNetworkMonitor';
import { browserShareService } from './browserShareService';

/** Each tab is a device of its own, with its own session and storage. */
function getTabId(): string {
  const tabId = sessionStorage.getItem('tabId') ?? crypto.randomUUID();
  sessionStorage.setItem('tabId', tabId);
  return tabId;
}

export function createPreviewServices(): Services {
  const { address, account } = window.previewOptions ?? {};
  return {
    appLifecycle,
    clock: systemClock,
    crashReporter: consoleCrashReporter,
    // The window's width alone then decides between the phone and the tablet layouts.
    deviceInfo: { isTablet: true, appVersion: version },
    firebase: createEmulatorClient({ address, persistence: browserSessionPersistence }),
    network: browserNetworkMonitor,
    share: browserShareService,
    signInTokens: account ? createPresetTokenProvider(account) : accountChooser,
    storage: createKeyValueStorage(`gavelday-${getTabId()}`),
  };
}

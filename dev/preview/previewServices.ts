import { browserSessionPersistence } from 'firebase/auth';
import { version } from '../../package.json';
import { appLifecycle } from '../../src/services/appLifecycle';
import { systemClock } from '../../src/services/clock';
import { createKeyValueStorage } from '../../src/services/keyValueStorage';
import type { Services } from '../../src/services/services';
import { createEmulatorClient } from '../emulators/emulatorClient';
import { accountChooser } from '../fakes/accountChooser';
import { consoleCrashReporter } from '../fakes/consoleCrashReporter';
import { FakeWakeLock, RecordingHaptics } from '../fakes/fakeFeedbackServices';
import { createPresetTokenProvider } from '../fakes/fakeStoreServices';
import { browserClipboardReader } from './browserClipboardReader';
import { browserRoutePicker, browserWebView } from './browserCastServices';
import { browserDatePicker } from './browserDatePicker';
import { PromptBillingService } from '../fakes/PromptBillingService';
import { browserPdfRenderer, browserViewCapture } from './browserExportServices';
import { browserNetworkMonitor } from './browserNetworkMonitor';
import { createBrowserPushService } from './browserPushService';
import { browserFilePicker, browserImagePicker } from './browserPickers';
import { browserShareService } from './browserShareService';
import { browserSoundPlayer } from './browserSoundPlayer';

/** Each tab is a device of its own, with its own session and storage. */
function getTabId(): string {
  const tabId = sessionStorage.getItem('tabId') ?? crypto.randomUUID();
  sessionStorage.setItem('tabId', tabId);
  return tabId;
}

export function createPreviewServices(): Services {
  const { address, account } = window.previewOptions ?? {};
  const firebase = createEmulatorClient({ address, persistence: browserSessionPersistence });
  return {
    appLifecycle,
    billing: new PromptBillingService(),
    clipboard: browserClipboardReader,
    clock: systemClock,
    crashReporter: consoleCrashReporter,
    datePicker: browserDatePicker,
    // The window's width alone then decides between the phone and the tablet layouts.
    deviceInfo: { isTablet: true, appVersion: version },
    filePicker: browserFilePicker,
    firebase,
    imagePicker: browserImagePicker,
    network: browserNetworkMonitor,
    haptics: new RecordingHaptics(),
    push: createBrowserPushService(firebase),
    pdf: browserPdfRenderer,
    routePicker: browserRoutePicker,
    share: browserShareService,
    soundPlayer: browserSoundPlayer,
    viewCapture: browserViewCapture,
    wakeLock: new FakeWakeLock(),
    webView: browserWebView,
    signInTokens: account ? createPresetTokenProvider(account) : accountChooser,
    storage: createKeyValueStorage(`gavelday-${getTabId()}`),
  };
}

import type { AppLifecycle } from './appLifecycle';
import type { BillingService } from './billingService';
import type { ClipboardReader } from './clipboardReader';
import type { Clock } from './clock';
import type { CrashReporter } from './crashReporter';
import type { DatePicker } from './datePicker';
import type { DeviceInfo } from './deviceInfo';
import type { FilePicker } from './filePicker';
import type { FirebaseClient } from './firebaseClient';
import type { Haptics } from './haptics';
import type { ImagePicker } from './imagePicker';
import type { KeyValueStorage } from './keyValueStorage';
import type { NetworkMonitor } from './networkMonitor';
import type { PushService } from './pushService';
import type { PdfRenderer } from './pdfRenderer';
import type { RoutePicker } from './routePicker';
import type { ShareService } from './shareService';
import type { SignInTokenProvider } from './signInTokenProvider';
import type { SoundPlayer } from './soundPlayer';
import type { ViewCapture } from './viewCapture';
import type { WakeLock } from './wakeLock';
import type { WebViewService } from './webView';

/** What the store needs. None of it requires React Native, so the store also runs in Node. */
export interface StoreServices {
  appLifecycle: AppLifecycle;
  billing: BillingService;
  clock: Clock;
  crashReporter: CrashReporter;
  firebase: FirebaseClient;
  network: NetworkMonitor;
  push: PushService;
  signInTokens: SignInTokenProvider;
  storage: KeyValueStorage;
}

/** Every device capability. An entry point builds these and passes them to App. */
export interface Services extends StoreServices {
  clipboard: ClipboardReader;
  datePicker: DatePicker;
  deviceInfo: DeviceInfo;
  filePicker: FilePicker;
  imagePicker: ImagePicker;
  haptics: Haptics;
  pdf: PdfRenderer;
  routePicker: RoutePicker;
  share: ShareService;
  soundPlayer: SoundPlayer;
  viewCapture: ViewCapture;
  wakeLock: WakeLock;
  webView: WebViewService;
}

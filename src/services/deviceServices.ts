import { appLifecycle } from './appLifecycle';
import { clipboardReader } from './clipboardReader';
import { systemClock } from './clock';
import { datePicker } from './datePicker';
import { readDeviceInfo } from './deviceInfo';
import { filePicker } from './filePicker';
import { imagePicker } from './imagePicker';
import { haptics } from './haptics';
import { createKeyValueStorage } from './keyValueStorage';
import { createNetworkMonitor } from './networkMonitor';
import { pdfRenderer } from './pdfRenderer';
import { routePicker } from './routePicker';
import type { Services } from './services';
import { shareService } from './shareService';
import { createSoundPlayer } from './soundPlayer';
import { viewCapture } from './viewCapture';
import { createWakeLock } from './wakeLock';
import { webView } from './webView';

/** The real services that need no account or configuration. */
export function createDeviceServices() {
  return {
    appLifecycle,
    clipboard: clipboardReader,
    clock: systemClock,
    datePicker,
    deviceInfo: readDeviceInfo(),
    filePicker,
    imagePicker,
    network: createNetworkMonitor(),
    haptics,
    pdf: pdfRenderer,
    routePicker,
    share: shareService,
    soundPlayer: createSoundPlayer(),
    viewCapture,
    wakeLock: createWakeLock(),
    webView,
    storage: createKeyValueStorage('gavelday'),
  } satisfies Partial<Services>;
}

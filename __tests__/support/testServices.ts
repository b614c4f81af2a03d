import { closeEmulatorClient } from '../../dev/emulators/emulatorClient';
import { fakeWebView, RecordingRoutePicker } from '../../dev/fakes/fakeCastServices';
import { createPresetDatePicker } from '../../dev/fakes/presetDatePicker';
import {
  FakeWakeLock,
  RecordingHaptics,
  RecordingSoundPlayer,
} from '../../dev/fakes/fakeFeedbackServices';
import { fakeViewCapture, RecordingPdfRenderer } from '../../dev/fakes/fakeExportServices';
import { RecordingShareService } from '../../dev/fakes/RecordingShareService';
import { createHeadlessServices } from '../../dev/headless/headlessServices';
import { registerCleanup } from './cleanup';

/** Every service of a phone on which `account` signs in. */
export function createTestServices(account, overrides = {}) {
  const services = {
    ...createHeadlessServices(account, overrides.firebase),
    clipboard: { readText: async () => '' },
    datePicker: createPresetDatePicker(),
    deviceInfo: { isTablet: false, appVersion: '1.0.0' },
    filePicker: { pickFile: async () => null },
    imagePicker: { pickImage: async () => null },
    haptics: new RecordingHaptics(),
    pdf: new RecordingPdfRenderer(),
    routePicker: new RecordingRoutePicker(),
    share: new RecordingShareService(),
    soundPlayer: new RecordingSoundPlayer(),
    viewCapture: fakeViewCapture,
    wakeLock: new FakeWakeLock(),
    webView: fakeWebView,
    ...overrides,
  };
  registerCleanup(() => closeEmulatorClient(services.firebase));
  return services;
}

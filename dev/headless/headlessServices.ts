import type { FirebaseClient } from '../../src/services/firebaseClient';
import type { StoreServices } from '../../src/services/services';
import { createEmulatorClient } from '../emulators/emulatorClient';
import {
  createPresetTokenProvider,
  FakeAppLifecycle,
  FakeNetworkMonitor,
  MemoryStorage,
  RecordingCrashReporter,
  SkewedClock,
} from '../fakes/fakeStoreServices';
import type { TestAccount } from '../fixtures/testAccounts';

/** One simulated device: the real Firebase SDK on the emulators, and a fake of everything else. */
export function createHeadlessServices(
  account: TestAccount,
  firebase: FirebaseClient = createEmulatorClient(),
) {
  return {
    appLifecycle: new FakeAppLifecycle(),
    clock: new SkewedClock(),
    crashReporter: new RecordingCrashReporter(),
    firebase,
    network: new FakeNetworkMonitor(),
    signInTokens: createPresetTokenProvider(account),
    storage: new MemoryStorage(),
  } satisfies StoreServices;
}

export type HeadlessServices = ReturnType<typeof createHeadlessServices>;

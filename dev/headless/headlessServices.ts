import type { FirebaseClient } from '../../src/services/firebaseClient';
import type { StoreServices } from '../../src/services/services';
import { createEmulatorClient } from '../emulators/emulatorClient';
import { FakeBillingService } from '../fakes/FakeBillingService';
import {
  createPresetTokenProvider,
  FakeAppLifecycle,
  FakeNetworkMonitor,
  MemoryStorage,
  RecordingCrashReporter,
  SkewedClock,
} from '../fakes/fakeStoreServices';
import { RecordingPushService } from '../fakes/RecordingPushService';
import type { TestAccount } from '../fixtures/testAccounts';

/** One simulated device: the real Firebase SDK on the emulators, and a fake of everything else. */
export function createHeadlessServices(
  account: TestAccount,
  firebase: FirebaseClient = createEmulatorClient(),
) {
  return {
    appLifecycle: new FakeAppLifecycle(),
    billing: new FakeBillingService(),
    clock: new SkewedClock(),
    crashReporter: new RecordingCrashReporter(),
    firebase,
    network: new FakeNetworkMonitor(),
    push: new RecordingPushService(),
    signInTokens: createPresetTokenProvider(account),
    storage: new MemoryStorage(),
  } satisfies StoreServices;
}

export type HeadlessServices = ReturnType<typeof createHeadlessServices>;

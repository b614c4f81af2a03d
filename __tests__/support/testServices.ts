import { closeEmulatorClient } from '../../dev/emulators/emulatorClient';
import { RecordingShareService } from '../../dev/fakes/RecordingShareService';
import { createHeadlessServices } from '../../dev/headless/headlessServices';
import { registerCleanup } from './cleanup';

/** Every service of a phone on which `account` signs in. */
export function createTestServices(account, overrides = {}) {
  const services = {
    ...createHeadlessServices(account, overrides.firebase),
    deviceInfo: { isTablet: false, appVersion: '1.0.0' },
    share: new RecordingShareService(),
    ...overrides,
  };
  registerCleanup(() => closeEmulatorClient(services.firebase));
  return services;
}

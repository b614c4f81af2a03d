import { appLifecycle } from './appLifecycle';
import { systemClock } from './clock';
import { readDeviceInfo } from './deviceInfo';
import { createKeyValueStorage } from './keyValueStorage';
import { createNetworkMonitor } from './networkMonitor';
import type { Services } from './services';
import { shareService } from './shareService';

/** The real services that need no account or configuration. */
export function createDeviceServices() {
  return {
    appLifecycle,
    clock: systemClock,
    deviceInfo: readDeviceInfo(),
    network: createNetworkMonitor(),
    share: shareService,
    storage: createKeyValueStorage('gavelday'),
  } satisfies Partial<Services>;
}

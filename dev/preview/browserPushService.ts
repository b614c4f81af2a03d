import { asyncNoop, noop } from 'es-toolkit';
import { enqueueToast } from '../../src/components/Feedback/toasts';
import type { FirebaseClient } from '../../src/services/firebaseClient';
import { createMessageInbox } from '../../src/services/messageInbox';
import type { PushService } from '../../src/services/pushService';

/** A device on which notifications are denied, so that each one appears as an in-app banner. */
export function createBrowserPushService(firebase: FirebaseClient): PushService {
  return {
    ...createMessageInbox(firebase),
    getPermission: async () => 'denied',
    requestPermission: async () => 'denied',
    openSystemSettings: async () => enqueueToast('info', 'A phone opens its settings here'),
    schedule: asyncNoop,
    cancelScheduled: asyncNoop,
    cancelAll: asyncNoop,
    onPress: () => noop,
  };
}

import { announceLiveAlerts } from '../../notifications/tasks/announceLiveAlerts';
import { promptForPushPermission, trackPushPermission } from '../../notifications/tasks/permission';
import {
  cancelRemindersAtSignOut,
  receiveStartNotices,
  scheduleStartReminders,
} from '../../notifications/tasks/startReminders';
import type { StoreServices } from '../../services/services';
import { advanceLotsAutomatically } from './advanceLotsAutomatically';
import { confirmStorePurchases } from './confirmStorePurchases';
import { monitorConnection } from './monitorConnection';
import { persistHostData, persistUserCache } from './persistence';
import { persistPreferences, sendPreferences } from './preferences';
import { resolveStaleBids } from './resolveStaleBids';
import { retainSubscriptions } from './retainSubscriptions';
import { sendQueuedOps } from './sendQueuedOps';
import type { SyncTask } from './syncContext';
import { synchronizeClock } from './synchronizeClock';
import { createTaskMiddleware } from './taskMiddleware';

const SYNC_TASKS: Record<string, SyncTask> = {
  advanceLotsAutomatically,
  announceLiveAlerts,
  cancelRemindersAtSignOut,
  confirmStorePurchases,
  monitorConnection,
  persistHostData,
  persistPreferences,
  persistUserCache,
  promptForPushPermission,
  receiveStartNotices,
  resolveStaleBids,
  retainSubscriptions,
  scheduleStartReminders,
  sendPreferences,
  sendQueuedOps,
  synchronizeClock,
  trackPushPermission,
};

/** Runs every sync task from sign-in to sign-out. */
export function createSyncMiddleware(services: StoreServices) {
  return createTaskMiddleware(services, SYNC_TASKS);
}

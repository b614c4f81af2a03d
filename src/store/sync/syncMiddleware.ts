import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import type { StoreServices } from '../../services/services';
import { sessionEnded, sessionStarted } from '../slices/sessionSlice';
import type { AppDispatch, RootState } from '../types';
import { advanceLotsAutomatically } from './advanceLotsAutomatically';
import { monitorConnection } from './monitorConnection';
import { persistHostData, persistUserCache } from './persistence';
import { resolveStaleBids } from './resolveStaleBids';
import { retainSubscriptions } from './retainSubscriptions';
import { sendQueuedOps } from './sendQueuedOps';
import { createSyncContext, type SyncTask } from './syncContext';
import { synchronizeClock } from './synchronizeClock';

const SYNC_TASKS: Record<string, SyncTask> = {
  advanceLotsAutomatically,
  monitorConnection,
  persistHostData,
  persistUserCache,
  resolveStaleBids,
  retainSubscriptions,
  sendQueuedOps,
  synchronizeClock,
};

/** Runs every sync task from sign-in to sign-out. */
export function createSyncMiddleware(services: StoreServices) {
  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch>({
    onError: error => services.crashReporter.recordError(error, 'listenerMiddleware'),
  });

  listenerMiddleware.startListening({
    matcher: isAnyOf(sessionStarted, sessionEnded),
    async effect(action, api) {
      api.cancelActiveListeners();
      if (!sessionStarted.match(action)) return;

      const context = createSyncContext(api, action.payload.userId, services);
      const taskRuns = Object.entries(SYNC_TASKS).map(([taskName, runTask]) =>
        runTask(context).catch(error => {
          if (!api.signal.aborted) services.crashReporter.recordError(error, taskName);
        }),
      );
      await Promise.all(taskRuns);
    },
  });

  return listenerMiddleware.middleware;
}

import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import type { StoreServices } from '../../services/services';
import { sessionEnded, sessionStarted } from '../slices/sessionSlice';
import type { AppDispatch, RootState } from '../types';
import { createSyncContext, type SyncTask } from './syncContext';

/** Runs each of `tasks` from sign-in to sign-out. */
export function createTaskMiddleware(services: StoreServices, tasks: Record<string, SyncTask>) {
  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch>({
    onError: error => services.crashReporter.recordError(error, 'listenerMiddleware'),
  });

  listenerMiddleware.startListening({
    matcher: isAnyOf(sessionStarted, sessionEnded),
    async effect(action, api) {
      api.cancelActiveListeners();
      if (!sessionStarted.match(action)) return;

      const context = createSyncContext(api, action.payload.userId, services);
      const taskRuns = Object.entries(tasks).map(([taskName, runTask]) =>
        runTask(context).catch(error => {
          if (!api.signal.aborted) services.crashReporter.recordError(error, taskName);
        }),
      );
      await Promise.all(taskRuns);
    },
  });

  return listenerMiddleware.middleware;
}

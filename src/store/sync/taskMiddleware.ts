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

  for (const [taskName, runTask] of Object.entries(tasks)) {
    listenerMiddleware.startListening({
      matcher: isAnyOf(sessionStarted, sessionEnded),
      async effect(action, api) {
        api.cancelActiveListeners();
        if (!sessionStarted.match(action)) return;
        await runTask(createSyncContext(api, action.payload.userId, services)).catch(error => {
          if (!api.signal.aborted) services.crashReporter.recordError(error, taskName);
        });
      },
    });
  }

  return listenerMiddleware.middleware;
}

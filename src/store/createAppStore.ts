import { configureStore } from '@reduxjs/toolkit';
import type { StoreServices } from '../services/services';
import { rootApi } from './api/rootApi';
import { rootReducer } from './rootReducer';
import { createSyncMiddleware } from './sync/syncMiddleware';

/** Creates an idle store. Dispatch `startSession()` to connect it. */
export function createAppStore(services: StoreServices) {
  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk every lot on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createSyncMiddleware(services))
        .concat(rootApi.middleware),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;

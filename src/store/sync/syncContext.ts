import type { ListenerEffectAPI } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import type { StoreServices } from '../../services/services';
import type { AppDispatch, RootState, StoreContext } from '../types';

/** The context of a task that runs for one session. It throws once the session has ended. */
export interface SyncContext extends StoreContext {
  userId: string;
  /** Resolves to true as soon as `predicate` holds, or to false after `timeoutMs`. */
  waitUntil(predicate: (state: RootState) => boolean, timeoutMs?: number): Promise<boolean>;
  waitForPromise<Value>(promise: Promise<Value>): Promise<Value>;
  waitForDelay(delayMs: number): Promise<void>;
}

export type SyncTask = (context: SyncContext) => Promise<void>;

/** Drops a write that a task issues after sign-out, which would outlive the erasure of its data. */
function createSessionStorage(storage: KeyValueStorage, signal: AbortSignal): KeyValueStorage {
  return {
    getAllKeys: () => storage.getAllKeys(),
    getMany: keys => storage.getMany(keys),
    removeMany: keys => storage.removeMany(keys),
    setMany: entries => (signal.aborted ? Promise.resolve() : storage.setMany(entries)),
  };
}

export function createSyncContext(
  api: ListenerEffectAPI<RootState, AppDispatch>,
  userId: string,
  services: StoreServices,
): SyncContext {
  // A task that resumes just after sign-out must not act on, or save, the emptied state.
  function getState(): RootState {
    api.throwIfCancelled();
    return api.getState();
  }
  return {
    userId,
    services: { ...services, storage: createSessionStorage(services.storage, api.signal) },
    dispatch: api.dispatch,
    getState,
    waitUntil: async (predicate, timeoutMs) =>
      predicate(getState()) || api.condition((_action, state) => predicate(state), timeoutMs),
    waitForPromise: api.pause,
    waitForDelay: api.delay,
  };
}

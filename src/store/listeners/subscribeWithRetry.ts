import { FirebaseError } from 'firebase/app';
import type { Unsubscribe } from 'firebase/firestore';
import { getBackoffMs } from '../backoff';
import { observeState } from '../observeState';
import type { ListenerFailure } from '../slices/snapshotsSlice';
import type { StoreContext } from '../types';

const INITIAL_RETRY_MS = 1000;
const MAX_RETRY_MS = 30_000;

export interface Observer<Value> {
  onValue(value: Value): void;
  onError(error: unknown): void;
}

interface RetryOptions<Value> {
  context: StoreContext;
  subscribe(observer: Observer<Value>): Unsubscribe;
  onValue(value: Value): void;
  onFailure(failure: ListenerFailure): void;
}

/** For a listener that stays open although the document granting its access is gone. */
export function createDeniedError(message: string): FirebaseError {
  return new FirebaseError('permission-denied', message);
}

export function isDeniedError(error: unknown): boolean {
  return error instanceof FirebaseError && error.code === 'permission-denied';
}

/** Subscribes, and after any error but a denial subscribes again: with backoff, or on a wake. */
export function subscribeWithRetry<Value>(options: RetryOptions<Value>): Unsubscribe {
  const { context } = options;
  let failureCount = 0;
  /** Ends the listener, or the wait for its next attempt. */
  let cancelCurrentStep: Unsubscribe;

  function scheduleRetry(): Unsubscribe {
    function retryNow() {
      cancelCurrentStep();
      cancelCurrentStep = options.subscribe(observer);
    }
    const timer = setTimeout(retryNow, getBackoffMs(failureCount, INITIAL_RETRY_MS, MAX_RETRY_MS));
    const stopObserving = observeState(context, state => state.connection.wakeCount, retryNow);
    return () => {
      clearTimeout(timer);
      stopObserving();
    };
  }

  const observer: Observer<Value> = {
    onValue(value) {
      failureCount = 0;
      options.onValue(value);
    },
    onError(error) {
      cancelCurrentStep();
      if (isDeniedError(error)) return options.onFailure('denied');

      context.services.crashReporter.recordError(error, 'listener');
      options.onFailure('failed');
      cancelCurrentStep = scheduleRetry();
      failureCount += 1;
    },
  };

  cancelCurrentStep = options.subscribe(observer);
  return () => cancelCurrentStep();
}

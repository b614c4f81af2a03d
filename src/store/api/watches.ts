import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import type { Unsubscribe } from 'firebase/firestore';
import { subscribeWithRetry, type Observer } from '../listeners/subscribeWithRetry';
import type { ListenerFailure } from '../slices/snapshotsSlice';
import type { StoreContext } from '../types';
import { getStoreContext } from './requests';

/** `value` keeps the last snapshot while a failed listener is retried. */
export interface Watched<Value> {
  status: 'loading' | 'ready' | ListenerFailure;
  value?: Value;
}

interface CacheLifecycle extends Pick<BaseQueryApi, 'dispatch' | 'getState' | 'extra'> {
  cacheEntryRemoved: Promise<void>;
}

/** The definition of a query that holds no data, and keeps `subscribe` running while it is used. */
export function defineSubscription<Argument>(
  subscribe: (argument: Argument, context: StoreContext) => Unsubscribe,
) {
  return {
    queryFn: (_argument: Argument) => ({ data: null }),
    async onCacheEntryAdded(argument: Argument, api: CacheLifecycle) {
      const context = getStoreContext(api);
      // A mounted hook subscribes once more between the cache reset of a sign-out and its unmount.
      if (!context.getState().session.userId) return;
      const unsubscribe = subscribe(argument, context);
      await api.cacheEntryRemoved;
      unsubscribe();
    },
  };
}

/** The definition of a query whose data follows a Firestore listener. */
export function defineWatch<Argument, Value>(
  subscribe: (argument: Argument, context: StoreContext, observer: Observer<Value>) => Unsubscribe,
) {
  type WatchLifecycle = CacheLifecycle & {
    updateCachedData(recipe: () => Watched<Value>): unknown;
  };
  return {
    queryFn: (_argument: Argument): { data: Watched<Value> } => ({ data: { status: 'loading' } }),
    onCacheEntryAdded(argument: Argument, api: WatchLifecycle) {
      let lastValue: Value | undefined;
      const subscription = defineSubscription((_argument: Argument, context) =>
        subscribeWithRetry<Value>({
          context,
          subscribe: observer => subscribe(argument, context, observer),
          onValue(value) {
            lastValue = value;
            api.updateCachedData(() => ({ status: 'ready', value }));
          },
          onFailure(status) {
            const value = status === 'denied' ? undefined : lastValue;
            api.updateCachedData(() => ({ status, value }));
          },
        }),
      );
      return subscription.onCacheEntryAdded(argument, api);
    },
  };
}

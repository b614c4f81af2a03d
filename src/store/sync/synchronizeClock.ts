import { getServerTimeContract } from '../../../domain/callables/auctionContracts';
import { measureClockOffset } from '../../../domain/clockOffset';
import { handleRequestError, invokeCallable } from '../api/requests';
import { getBackoffMs } from '../backoff';
import { clockOffsetMeasured } from '../slices/connectionSlice';
import type { SyncContext, SyncTask } from './syncContext';

const INITIAL_RETRY_MS = 2000;
const MAX_RETRY_MS = 60_000;

async function fetchServerTime(context: SyncContext): Promise<number> {
  return (await invokeCallable(context, getServerTimeContract, null)).serverTime;
}

/** Measures the clock offset at sign-in, on reconnecting and on returning to the foreground. */
export const synchronizeClock: SyncTask = async context => {
  const { dispatch, getState, waitUntil } = context;
  let failureCount = 0;
  for (;;) {
    await waitUntil(state => state.connection.isNetworkAvailable);
    const { wakeCount } = getState().connection;
    const measurement = measureClockOffset(
      () => context.services.clock.getDeviceTime(),
      () => fetchServerTime(context),
    );
    const [result] = await context.waitForPromise(Promise.allSettled([measurement]));

    let retryMs: number | undefined;
    if (result.status === 'fulfilled') {
      dispatch(clockOffsetMeasured(result.value));
      failureCount = 0;
    } else {
      handleRequestError(context, result.reason, getServerTimeContract.name);
      retryMs = getBackoffMs(failureCount, INITIAL_RETRY_MS, MAX_RETRY_MS);
      failureCount += 1;
    }
    await waitUntil(state => state.connection.wakeCount !== wakeCount, retryMs);
  }
};

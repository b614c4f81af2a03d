import { getServerTimeContract } from '../../../domain/callables/auctionContracts';
import { handleRequestError, invokeCallable } from '../api/requests';
import { getBackoffMs } from '../backoff';
import { clockOffsetMeasured } from '../slices/connectionSlice';
import type { SyncContext, SyncTask } from './syncContext';

const SAMPLE_COUNT = 3;
const INITIAL_RETRY_MS = 2000;
const MAX_RETRY_MS = 60_000;

/** Uses the fastest of a few round trips, whose midpoint is closest to the server's reading. */
async function measureClockOffset(context: SyncContext): Promise<number> {
  const { clock } = context.services;
  let fastest = { roundTripMs: Infinity, offsetMs: 0 };
  for (let sampleIndex = 0; sampleIndex < SAMPLE_COUNT; sampleIndex += 1) {
    const sentAt = clock.getDeviceTime();
    const { serverTime } = await context.waitForPromise(
      invokeCallable(context, getServerTimeContract, null),
    );
    const roundTripMs = clock.getDeviceTime() - sentAt;
    if (roundTripMs < fastest.roundTripMs) {
      fastest = { roundTripMs, offsetMs: Math.round(serverTime - sentAt - roundTripMs / 2) };
    }
  }
  return fastest.offsetMs;
}

/** Measures the clock offset at sign-in, on reconnecting and on returning to the foreground. */
export const synchronizeClock: SyncTask = async context => {
  const { dispatch, getState, waitUntil } = context;
  let failureCount = 0;
  for (;;) {
    await waitUntil(state => state.connection.isNetworkAvailable);
    const { wakeCount } = getState().connection;
    const [result] = await context.waitForPromise(
      Promise.allSettled([measureClockOffset(context)]),
    );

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

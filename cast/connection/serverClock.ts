import { delay } from 'es-toolkit';
import { measureClockOffset } from '../../domain/clockOffset';
import { timestampSchema } from '../../domain/schemas/primitives';
import { fetchResource, runUntilSuccess } from './requests';

const SYNCHRONIZATION_INTERVAL_MS = 60_000;

/** Relative to the monotonic clock, so the display's date and any change to it have no effect. */
let offsetMs = performance.timeOrigin;

export function getServerNow(): number {
  return performance.now() + offsetMs;
}

export async function synchronizeClock(): Promise<void> {
  offsetMs = await measureClockOffset(
    () => performance.now(),
    () => fetchResource('time', timestampSchema),
  );
}

/** The monotonic clock stops while some computers sleep. */
export async function keepClockSynchronized(signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await delay(SYNCHRONIZATION_INTERVAL_MS);
    await runUntilSuccess(synchronizeClock, signal);
  }
}

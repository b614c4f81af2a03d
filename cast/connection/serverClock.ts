import { delay } from 'es-toolkit';
import { measureClockOffset } from '../../domain/clockOffset';
import { timestampSchema } from '../../domain/schemas/primitives';
import { fetchResource, runUntilSuccess } from './requests';

const SYNCHRONIZATION_INTERVAL_MS = 60_000;

let offsetMs = 0;

export function getServerNow(): number {
  return Date.now() + offsetMs;
}

export async function synchronizeClock(): Promise<void> {
  offsetMs = await measureClockOffset(Date.now, () => fetchResource('time', timestampSchema));
}

/** A television may set its own clock some time after it starts. */
export async function keepClockSynchronized(signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await delay(SYNCHRONIZATION_INTERVAL_MS);
    await runUntilSuccess(synchronizeClock, signal);
  }
}

import { delay } from 'es-toolkit';
import {
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  type Firestore,
} from 'firebase/firestore';
import pTimeout from 'p-timeout';

const PROBE_INTERVAL_MS = 4000;
const PROBE_TIMEOUT_MS = 5000;

/** Reads a document that does not exist, over the same stream as the view's listener. */
async function isServerResponding(firestore: Firestore): Promise<boolean> {
  const probe = getDocFromServer(doc(firestore, 'castViews', 'probe'));
  const [result] = await Promise.allSettled([pTimeout(probe, { milliseconds: PROBE_TIMEOUT_MS })]);
  return result.status === 'fulfilled';
}

/**
 * The SDK takes over a minute to notice a stalled stream, and backs off for as long after an
 * outage. Restarting its network marks the listener's data as cached and reconnects at once.
 */
export async function monitorConnection(firestore: Firestore, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    if (!(await isServerResponding(firestore))) {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    }
    await delay(PROBE_INTERVAL_MS);
  }
}

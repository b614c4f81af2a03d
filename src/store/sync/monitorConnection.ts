import { sumBy } from 'es-toolkit';
import { disableNetwork, doc, enableNetwork, onSnapshot } from 'firebase/firestore';
import { getLotCount, hasEnded } from '../../../domain/auctionState';
import { getBackoffMs } from '../backoff';
import { connectionLost, connectionRestored, probeAnswered } from '../slices/connectionSlice';
import type { RootState } from '../types';
import type { SyncContext, SyncTask } from './syncContext';

/** Together these stay under the 10 s within which a stalled connection must show. */
const HEARTBEAT_INTERVAL_MS = 4000;
const PROBE_TIMEOUT_MS = 5000;
/** Each attempt waits longer, so that a slow link gets the time to connect. */
const INITIAL_RECONNECT_TIMEOUT_MS = 3000;
const MAX_RECONNECT_TIMEOUT_MS = 15_000;
/** About 1 kB at 0.8 Mbit/s. */
const LOT_DOWNLOAD_MS = 10;

function selectNeedsHeartbeat(state: RootState): boolean {
  return Object.values(state.snapshots).some(
    ({ status, confirmedState }) =>
      status === 'loading' || (confirmedState !== null && !hasEnded(confirmedState.auction)),
  );
}

/**
 * A probe can wait behind the lots of a hosted auction, and a restart would begin their download
 * again. Only a stale auction extends the timeout, because its screens already say offline.
 */
function selectDownloadTimeMs({ myAuctions, snapshots }: RootState): number {
  const staleMemberships = (myAuctions.memberships ?? []).filter(
    ({ auction, participant }) =>
      participant.role === 'host' && snapshots[auction.id]?.status === 'stale',
  );
  return sumBy(staleMemberships, ({ auction }) => getLotCount(auction)) * LOT_DOWNLOAD_MS;
}

/**
 * Asks the server for a document over the stream that carries every listener, since a stalled
 * stream reports no error. Resolves to whether the server sent anything in time.
 */
async function probeServer(
  { dispatch, getState, services, waitUntil }: SyncContext,
  timeoutMs: number,
  shouldAbort: (state: RootState) => boolean,
): Promise<boolean> {
  const { responseCount } = getState().connection;
  const hasResponse = (state: RootState) => state.connection.responseCount !== responseCount;
  const unsubscribe = onSnapshot(
    doc(services.firebase.firestore, 'connectivity', 'probe'),
    { includeMetadataChanges: true },
    snapshot => snapshot.metadata.fromCache || dispatch(probeAnswered()),
    // Only the server produces a listener error, so an error is an answer too.
    () => dispatch(probeAnswered()),
  );
  try {
    await waitUntil(
      state => hasResponse(state) || shouldAbort(state),
      timeoutMs + selectDownloadTimeMs(getState()),
    );
    return hasResponse(getState());
  } finally {
    unsubscribe();
  }
}

async function waitForConnectionLoss(context: SyncContext): Promise<void> {
  const { getState, waitUntil } = context;
  const isNetworkDown = (state: RootState) => !state.connection.isNetworkAvailable;
  let isProbeDue = true;

  while (!isNetworkDown(getState())) {
    const { probeRequestCount } = getState().connection;
    if (isProbeDue && !(await probeServer(context, PROBE_TIMEOUT_MS, isNetworkDown))) return;

    const isProbeRequested = ({ connection }: RootState) =>
      connection.probeRequestCount !== probeRequestCount;
    await waitUntil(state => isProbeRequested(state) || selectNeedsHeartbeat(state));
    const { responseCount } = getState().connection;
    const isInterrupted = await waitUntil(
      state => isProbeRequested(state) || state.connection.responseCount !== responseCount,
      HEARTBEAT_INTERVAL_MS,
    );
    isProbeDue = !isInterrupted || isProbeRequested(getState());
  }
}

/** Restarts the stream until the server answers. The SDK's own backoff can take most of a minute. */
async function restoreConnection(context: SyncContext): Promise<void> {
  const { getState, services, waitUntil } = context;
  for (let failureCount = 0; ; failureCount += 1) {
    await disableNetwork(services.firebase.firestore);
    try {
      await waitUntil(state => state.connection.isNetworkAvailable);
    } finally {
      // Also when the session ends, because the next session uses the same client.
      await enableNetwork(services.firebase.firestore);
    }

    const { wakeCount } = getState().connection;
    const timeoutMs = getBackoffMs(
      failureCount,
      INITIAL_RECONNECT_TIMEOUT_MS,
      MAX_RECONNECT_TIMEOUT_MS,
    );
    const isWoken = (state: RootState) => state.connection.wakeCount !== wakeCount;
    if (await probeServer(context, timeoutMs, isWoken)) return;
  }
}

export const monitorConnection: SyncTask = async context => {
  for (;;) {
    await waitForConnectionLoss(context);
    context.dispatch(connectionLost());
    await restoreConnection(context);
    context.dispatch(connectionRestored());
  }
};

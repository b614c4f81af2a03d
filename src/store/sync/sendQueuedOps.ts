import { submitOpsContract } from '../../../domain/callables/auctionContracts';
import type { RefusalReason } from '../../../domain/refusals';
import { handleRequestError, invokeCallable } from '../api/requests';
import { getBackoffMs } from '../backoff';
import { selectUnsentOps } from '../selectors/opQueueSelectors';
import { probeRequested, submitStallChanged } from '../slices/connectionSlice';
import { opsAcknowledged, opsFailed, opsUnanswered } from '../slices/opQueueSlice';
import type { RootState } from '../types';
import { selectNextBatch, type OutgoingBatch } from './opBatching';
import type { SyncContext, SyncTask } from './syncContext';

/** After this long without an answer, the host carries on as if offline. */
const STALL_TIMEOUT_MS = 8000;
const INITIAL_RETRY_MS = 500;
/** A router can regain its uplink without the phone reporting a change of network. */
const MAX_RETRY_MS = 2000;
/** Sending the batch again cannot change these. An expired auth token, for example, is retried. */
const PERMANENT_REASONS: readonly RefusalReason[] = [
  'auction not found',
  'not host',
  'invalid input',
];

/** Never rejects: the outcome is recorded in the queue. */
async function submitBatch(context: SyncContext, { request, opIds }: OutgoingBatch) {
  try {
    await invokeCallable(context, submitOpsContract, request);
    context.dispatch(opsAcknowledged(opIds));
  } catch (error) {
    const reason = handleRequestError(context, error, submitOpsContract.name);
    const isPermanent = PERMANENT_REASONS.includes(reason);
    context.dispatch(isPermanent ? opsFailed({ ids: opIds, reason }) : opsUnanswered(opIds));
  }
}

/**
 * Submits `batch` and returns when it is delivered or due again. A wake does not wait for a
 * request on a dead connection; the server ignores the duplicate if both arrive.
 */
async function attemptDelivery(context: SyncContext, batch: OutgoingBatch): Promise<void> {
  const { dispatch, getState, waitUntil } = context;
  const { wakeCount } = getState().connection;
  const findFirstOp = (state: RootState) =>
    selectUnsentOps(state).find(op => op.id === batch.opIds[0]);
  const isSettled = (state: RootState) =>
    !findFirstOp(state) || state.connection.wakeCount !== wakeCount;
  const isSettledOrUnanswered = (state: RootState) =>
    isSettled(state) || findFirstOp(state)?.attempts !== batch.attempts;

  submitBatch(context, batch);
  await waitUntil(isSettledOrUnanswered, STALL_TIMEOUT_MS);
  if (!isSettled(getState())) {
    dispatch(submitStallChanged(true));
    dispatch(probeRequested());
    await waitUntil(isSettledOrUnanswered);
    await waitUntil(isSettled, getBackoffMs(batch.attempts, INITIAL_RETRY_MS, MAX_RETRY_MS));
  }
  if (!findFirstOp(getState())) dispatch(submitStallChanged(false));
}

/** Sends the queue in order, one batch at a time. */
export const sendQueuedOps: SyncTask = async context => {
  const { dispatch, getState, waitUntil } = context;
  for (;;) {
    await waitUntil(state => state.connection.isNetworkAvailable);
    const batch = selectNextBatch(getState());
    if (batch) {
      await attemptDelivery(context, batch);
    } else {
      dispatch(submitStallChanged(false));
      await waitUntil(state => selectUnsentOps(state).length > 0);
    }
  }
};

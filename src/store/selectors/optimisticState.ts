import { sortBy } from 'es-toolkit';
import { AuctionDraft } from '../../../domain/AuctionDraft';
import type { AuctionState } from '../../../domain/auctionState';
import { decideBids } from '../../../domain/bidding';
import { applyOpToDraft } from '../../../domain/ops/applyOp';
import type { Bid } from '../../../domain/schemas/bid';
import type { AuctionOp } from '../../../domain/schemas/op';
import type { AuctionSnapshot } from '../slices/snapshotsSlice';
import type { QueuedOp } from '../storage/storedSchemas';
import type { RootState } from '../types';
import { selectUnconfirmedOps } from './opQueueSelectors';

/** `state` includes the first `opCount` unconfirmed ops, which end with `lastOp`. */
interface Prediction {
  opCount: number;
  lastOp?: AuctionOp;
  state: AuctionState;
}

/** The last prediction for each snapshot, so that a tap applies one op and not the whole queue. */
const predictionCache = new WeakMap<AuctionSnapshot, Prediction>();

/** The bids that the server is about to decide, in order of arrival. */
export function getBidsInFlight({ confirmedState, staleBidIds }: AuctionSnapshot): Bid[] {
  const bids = Object.values(confirmedState?.bids ?? {}).filter(
    bid => bid.state === 'pending' && !staleBidIds.includes(bid.id),
  );
  return sortBy(bids, ['serverTime']);
}

/** Start takes effect only when the server confirms it. */
function isPredicted(op: AuctionOp): boolean {
  return op.type !== 'start';
}

function predictOps(state: AuctionState, ops: QueuedOp[]): AuctionState {
  const draft = new AuctionDraft(state);
  for (const { payload } of ops) {
    if (!isPredicted(payload)) continue;
    // The plan was checked when the op was queued, and the server checks it again.
    applyOpToDraft(draft, payload, { now: payload.issuedAt, plan: 'premium' });
  }
  return draft.state;
}

/** Ops are only appended or removed, so the same op at the same index proves a common prefix. */
function coversPrefixOf({ opCount, lastOp }: Prediction, ops: QueuedOp[]): boolean {
  return lastOp === ops[opCount - 1]?.payload;
}

/** Keeps the state that validating `newOps` produced, so that queuing them need not repeat it. */
export function cachePrediction(
  state: RootState,
  newOps: AuctionOp[],
  predictedState: AuctionState,
): void {
  const auctionId = predictedState.auction.id;
  const snapshot = state.snapshots[auctionId];
  if (!snapshot || !newOps.every(isPredicted)) return;
  const opCount = selectUnconfirmedOps(state, auctionId).length + newOps.length;
  predictionCache.set(snapshot, { opCount, lastOp: newOps.at(-1), state: predictedState });
}

/** The confirmed state with the pending bids and this device's queued ops applied. */
export function selectOptimisticState(state: RootState, auctionId: string): AuctionState | null {
  const snapshot = state.snapshots[auctionId];
  if (!snapshot?.confirmedState) return null;
  const ops = selectUnconfirmedOps(state, auctionId);

  let prediction = predictionCache.get(snapshot);
  if (!prediction || !coversPrefixOf(prediction, ops)) {
    prediction = {
      opCount: 0,
      state: decideBids(snapshot.confirmedState, getBidsInFlight(snapshot)),
    };
  }
  if (prediction.opCount < ops.length) {
    prediction = {
      opCount: ops.length,
      lastOp: ops.at(-1)?.payload,
      state: predictOps(prediction.state, ops.slice(prediction.opCount)),
    };
  }
  predictionCache.set(snapshot, prediction);
  return prediction.state;
}

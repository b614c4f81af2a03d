import { sortBy } from 'es-toolkit';
import { AuctionDraft } from '../../../domain/AuctionDraft';
import type { AuctionState } from '../../../domain/auctionState';
import { decideBids } from '../../../domain/bidding';
import { applyOpToDraft } from '../../../domain/ops/applyOp';
import type { Bid } from '../../../domain/schemas/bid';
import type { AuctionSnapshot } from '../slices/snapshotsSlice';
import type { QueuedOp } from '../storage/storedSchemas';
import type { RootState } from '../types';
import { selectUnconfirmedOps } from './opQueueSelectors';

interface Prediction {
  ops: QueuedOp[];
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

function predictOps(state: AuctionState, ops: QueuedOp[]): AuctionState {
  const draft = new AuctionDraft(state);
  for (const { payload } of ops) {
    // Start takes effect only when the server confirms it.
    if (payload.type === 'start') continue;
    // The plan was checked when the op was queued, and the server checks it again.
    applyOpToDraft(draft, payload, { now: payload.issuedAt, plan: 'premium' });
  }
  return draft.state;
}

/** Ops are only appended or removed, so one equal id at the same index proves a common prefix. */
function isPrefixOf(prefix: QueuedOp[], ops: QueuedOp[]): boolean {
  return prefix.at(-1)?.id === ops[prefix.length - 1]?.id;
}

/** The confirmed state with the pending bids and this device's queued ops applied. */
export function selectOptimisticState(state: RootState, auctionId: string): AuctionState | null {
  const snapshot = state.snapshots[auctionId];
  if (!snapshot?.confirmedState) return null;
  const ops = selectUnconfirmedOps(state, auctionId);

  let prediction = predictionCache.get(snapshot);
  if (!prediction || !isPrefixOf(prediction.ops, ops)) {
    prediction = { ops: [], state: decideBids(snapshot.confirmedState, getBidsInFlight(snapshot)) };
  }
  if (prediction.ops.length < ops.length) {
    prediction = { ops, state: predictOps(prediction.state, ops.slice(prediction.ops.length)) };
  }
  predictionCache.set(snapshot, prediction);
  return prediction.state;
}

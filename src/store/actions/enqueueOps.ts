import { pick } from 'es-toolkit';
import { AuctionDraft } from '../../../domain/AuctionDraft';
import { isRunning } from '../../../domain/auctionState';
import { applyOpToDraft } from '../../../domain/ops/applyOp';
import { summarizeOp } from '../../../domain/ops/summarizeOp';
import { getActivePlan } from '../../../domain/plans';
import type { RefusalReason } from '../../../domain/refusals';
import { createRefusal, SUCCESS, type Result } from '../../../domain/result';
import { auctionOpSchema, type AuctionOp, type OpRequest } from '../../../domain/schemas/op';
import { selectIsDisconnected } from '../selectors/connectionSelectors';
import { selectConfirmedState, selectIsStartPending } from '../selectors/opQueueSelectors';
import { cachePrediction, selectOptimisticState } from '../selectors/optimisticState';
import { getServerNow } from '../serverTime';
import { opsEnqueued, type NewOp } from '../slices/opQueueSlice';
import type { AppThunk, RootState } from '../types';

/** A host's change. It returns at once, whether or not there is a connection. */
export type HostAction = AppThunk<Result<RefusalReason>>;

/** The rules that depend on what the server has confirmed, which the optimistic state hides. */
function validateSyncState(
  state: RootState,
  auctionId: string,
  op: AuctionOp,
): Result<RefusalReason> {
  if (op.type === 'start') {
    // A queued Start would open the auction whenever the connection happened to return.
    if (selectIsDisconnected(state, auctionId)) return createRefusal('offline');
    if (selectIsStartPending(state, auctionId)) return createRefusal('auction already started');
  }
  const confirmedState = selectConfirmedState(state, auctionId);
  const isPurchase =
    op.type === 'placeBidForTeam' || op.type === 'assignLot' || op.type === 'correctSale';
  if (!isPurchase || !confirmedState || !isRunning(confirmedState.auction)) return SUCCESS;
  return confirmedState.teams[op.teamId] ? SUCCESS : createRefusal('team unconfirmed');
}

/** Queues all of `requests`, or none if the device can already tell that one would be refused. */
export const enqueueOps =
  (auctionId: string, requests: OpRequest[]): HostAction =>
  (dispatch, getState, { clock }) => {
    const optimisticState = selectOptimisticState(getState(), auctionId);
    const { userId, profile } = getState().session;
    if (!optimisticState) return createRefusal('auction not found');
    if (optimisticState.auction.hostId !== userId) return createRefusal('not host');

    const now = dispatch(getServerNow());
    // The JSON round trip drops undefined fields, which a callable would send as null.
    const json = JSON.stringify(requests.map(request => ({ ...request, issuedAt: now })));
    const { data: ops } = auctionOpSchema.array().safeParse(JSON.parse(json));
    if (!ops) return createRefusal('invalid op');

    // Until the profile has loaded, only the server checks the plan.
    const context = { now, plan: profile ? getActivePlan(profile, now) : 'premium' } as const;
    const draft = new AuctionDraft(optimisticState);
    const auction = pick(draft.auction, ['name', 'format', 'unit']);
    const newOps: NewOp[] = [];
    for (const op of ops) {
      const syncOutcome = validateSyncState(getState(), auctionId, op);
      if (!syncOutcome.ok) return syncOutcome;
      newOps.push({ payload: op, description: { auction, summary: summarizeOp(draft.state, op) } });

      const auctionBefore = draft.auction;
      const outcome = applyOpToDraft(draft, op, context);
      // A sale that fails returns its lot to the pool, which the server must do and list too.
      const isFailedSale = op.type === 'closeLot' && draft.auction !== auctionBefore;
      if (!outcome.ok && !isFailedSale) return outcome;
    }
    cachePrediction(getState(), ops, draft.state);
    dispatch(opsEnqueued({ auctionId, ops: newOps, createdAt: clock.getDeviceTime() }));
    return SUCCESS;
  };

export function enqueueOp(auctionId: string, request: OpRequest): HostAction {
  return enqueueOps(auctionId, [request]);
}

import { AuctionDraft } from '../../../domain/AuctionDraft';
import { isRunning, type AuctionState } from '../../../domain/auctionState';
import { applyOpToDraft } from '../../../domain/ops/applyOp';
import { getActivePlan } from '../../../domain/plans';
import type { RefusalReason } from '../../../domain/refusals';
import { createRefusal, SUCCESS, type Result } from '../../../domain/result';
import { auctionOpSchema, type AuctionOp, type OpRequest } from '../../../domain/schemas/op';
import { selectConfirmedState } from '../selectors/opQueueSelectors';
import { selectOptimisticState } from '../selectors/optimisticState';
import { getServerNow } from '../serverTime';
import { opsEnqueued } from '../slices/opQueueSlice';
import type { AppThunk } from '../types';

/** A host's change. It returns at once, whether or not there is a connection. */
export type HostAction = AppThunk<Result<RefusalReason>>;

function buysForUnconfirmedTeam(confirmedState: AuctionState, op: AuctionOp): boolean {
  const isPurchase =
    op.type === 'placeBidForTeam' || op.type === 'assignLot' || op.type === 'correctSale';
  return isPurchase && isRunning(confirmedState.auction) && !confirmedState.teams[op.teamId];
}

/** Queues all of `requests`, or none if the device can already tell that one would be refused. */
export const enqueueOps =
  (auctionId: string, requests: OpRequest[]): HostAction =>
  (dispatch, getState, { clock }) => {
    const confirmedState = selectConfirmedState(getState(), auctionId);
    const optimisticState = selectOptimisticState(getState(), auctionId);
    const { userId, profile } = getState().session;
    if (!confirmedState || !optimisticState) return createRefusal('auction not found');
    if (confirmedState.auction.hostId !== userId) return createRefusal('not host');

    const now = dispatch(getServerNow());
    // The JSON round trip drops undefined fields, which a callable would send as null.
    const json = JSON.stringify(requests.map(request => ({ ...request, issuedAt: now })));
    const { data: ops } = auctionOpSchema.array().safeParse(JSON.parse(json));
    if (!ops) return createRefusal('invalid op');

    // Until the profile has loaded, only the server checks the plan.
    const context = { now, plan: profile ? getActivePlan(profile, now) : 'premium' } as const;
    const draft = new AuctionDraft(optimisticState);
    for (const op of ops) {
      if (buysForUnconfirmedTeam(confirmedState, op)) return createRefusal('team unconfirmed');
      const auctionBefore = draft.auction;
      const outcome = applyOpToDraft(draft, op, context);
      // A sale that fails returns its lot to the pool, which the server must do and list too.
      const isFailedSale = op.type === 'closeLot' && draft.auction !== auctionBefore;
      if (!outcome.ok && !isFailedSale) return outcome;
    }
    dispatch(opsEnqueued({ auctionId, ops, createdAt: clock.getDeviceTime() }));
    return SUCCESS;
  };

export function enqueueOp(auctionId: string, request: OpRequest): HostAction {
  return enqueueOps(auctionId, [request]);
}

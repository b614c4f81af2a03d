import { groupBy, intersectionBy, maxBy } from 'es-toolkit';
import { resolveStaleBidsContract } from '../../../domain/callables/auctionContracts';
import type { Bid } from '../../../domain/schemas/bid';
import { handleRequestError, invokeCallable } from '../api/requests';
import { selectIsHost } from '../selectors/auctionSelectors';
import { selectIsFresh } from '../selectors/connectionSelectors';
import { staleBidsFound } from '../slices/snapshotsSlice';
import type { RootState } from '../types';
import type { SyncContext, SyncTask } from './syncContext';

const STALE_BID_TIMEOUT_MS = 3000;

function selectPendingBids({ snapshots }: RootState): Bid[] {
  return Object.values(snapshots)
    .flatMap(({ confirmedState }) => Object.values(confirmedState?.bids ?? {}))
    .filter(bid => bid.state === 'pending');
}

/** Only the latest bidder and the host ask, so that a full hall does not call at once. */
function requestDecision(context: SyncContext, auctionId: string, bids: Bid[]): void {
  const state = context.getState();
  const isLatestBidder = maxBy(bids, bid => bid.serverTime)?.userId === context.userId;
  const isResponsible = isLatestBidder || selectIsHost(state, auctionId);
  if (!isResponsible || !selectIsFresh(state, auctionId)) return;
  invokeCallable(context, resolveStaleBidsContract, { auctionId }).catch(error =>
    handleRequestError(context, error, resolveStaleBidsContract.name),
  );
}

/** Stops predicting bids whose trigger has not decided them in time, and asks for a decision. */
export const resolveStaleBids: SyncTask = async context => {
  const { dispatch, getState, waitUntil } = context;
  for (;;) {
    await waitUntil(state => selectPendingBids(state).length > 0);
    const observedBids = selectPendingBids(getState());
    const selectUndecidedBids = (state: RootState) =>
      intersectionBy(selectPendingBids(state), observedBids, bid => bid.id);
    await waitUntil(state => selectUndecidedBids(state).length === 0, STALE_BID_TIMEOUT_MS);

    const staleBids = groupBy(selectUndecidedBids(getState()), bid => bid.auctionId);
    for (const [auctionId, bids] of Object.entries(staleBids)) {
      dispatch(staleBidsFound({ auctionId, bidIds: bids.map(bid => bid.id) }));
      requestDecision(context, auctionId, bids);
    }
  }
};

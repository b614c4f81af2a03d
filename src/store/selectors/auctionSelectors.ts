import { createSelector } from '@reduxjs/toolkit';
import { orderBy, sortBy } from 'es-toolkit';
import { sortByOrder } from '../../../domain/auctionState';
import type { RootState } from '../types';
import { selectIsFresh } from './connectionSelectors';
import { selectConfirmedState, selectUnconfirmedOps } from './opQueueSelectors';
import { getBidsInFlight, selectOptimisticState } from './optimisticState';

export function selectAuction(state: RootState, auctionId: string) {
  return selectOptimisticState(state, auctionId)?.auction ?? null;
}

export function selectTeamsById(state: RootState, auctionId: string) {
  return selectOptimisticState(state, auctionId)?.teams;
}

export const selectTeams = createSelector([selectTeamsById], teams => sortByOrder(teams ?? {}));

/** Every lot in order, for the host. Other roles load lots with `useLots`. */
export const selectLots = createSelector(
  [(state: RootState, auctionId: string) => selectOptimisticState(state, auctionId)?.lots],
  lots => sortByOrder(lots ?? {}),
);

export const selectPendingLots = createSelector([selectLots], lots =>
  lots.filter(lot => lot.status === 'pending'),
);

/** Every participant for the host; for other roles, only the user. */
export const selectParticipants = createSelector(
  [(state: RootState, auctionId: string) => selectOptimisticState(state, auctionId)?.participants],
  participants => sortBy(Object.values(participants ?? {}), ['joinedAt']),
);

export function selectIsHost(state: RootState, auctionId: string): boolean {
  return selectAuction(state, auctionId)?.hostId === state.session.userId;
}

export function selectOwnTeam(state: RootState, auctionId: string) {
  const { userId } = state.session;
  return selectTeams(state, auctionId).find(team => team.ownerUserId === userId) ?? null;
}

/** The standing bids and skips on the latest lot, newest first. */
export const selectBidHistory = createSelector(
  [
    (state: RootState, auctionId: string) => selectOptimisticState(state, auctionId)?.bids,
    (state: RootState, auctionId: string) => selectAuction(state, auctionId)?.latestLot,
  ],
  (bids, lot) => {
    const standingBids = Object.values(bids ?? {}).filter(
      bid => bid.state === 'accepted' && bid.lotId === lot?.id && bid.round === lot.round,
    );
    return orderBy(standingBids, ['serverTime', 'amount'], ['desc', 'desc']);
  },
);

/** False while the top bid is a prediction: its amount can be shown, but not its team. */
export function selectIsTopBidConfirmed(state: RootState, auctionId: string): boolean {
  const topBid = selectAuction(state, auctionId)?.topBid;
  return !topBid || selectConfirmedState(state, auctionId)?.bids[topBid.bidId]?.state !== 'pending';
}

/** While connected, a close waits for these bids, so that a last-second bid is never cut off. */
export function selectIsAwaitingBids(state: RootState, auctionId: string): boolean {
  const snapshot = state.snapshots[auctionId];
  return !!snapshot && selectIsFresh(state, auctionId) && getBidsInFlight(snapshot).length > 0;
}

/** While connected, Next lot and Finish wait for the server to confirm the latest lot's close. */
export function selectIsAwaitingClose(state: RootState, auctionId: string): boolean {
  const lotId = selectAuction(state, auctionId)?.latestLot?.id;
  return (
    selectIsFresh(state, auctionId) &&
    selectUnconfirmedOps(state, auctionId).some(
      ({ payload }) =>
        (payload.type === 'closeLot' || payload.type === 'assignLot') && payload.lotId === lotId,
    )
  );
}

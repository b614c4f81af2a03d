import { createSelector } from '@reduxjs/toolkit';
import { isSquadFull } from '../../../domain/bidding';
import {
  selectAuction,
  selectBidHistory,
  selectIsHost,
  selectIsTopBidConfirmed,
  selectOwnTeam,
  selectTeams,
  selectTeamsById,
} from '../../store/selectors/auctionSelectors';
import { selectIsFresh } from '../../store/selectors/connectionSelectors';
import { selectConfirmedState } from '../../store/selectors/opQueueSelectors';
import type { RootState } from '../../store/types';

export function selectTeam(state: RootState, auctionId: string, teamId: string | null | undefined) {
  return teamId ? selectTeamsById(state, auctionId)?.[teamId] : undefined;
}

export const selectTeamsOwnFirst = createSelector([selectTeams, selectOwnTeam], (teams, ownTeam) =>
  ownTeam ? [ownTeam, ...teams.filter(team => team !== ownTeam)] : teams,
);

export function selectAreSquadsFull(state: RootState, auctionId: string): boolean {
  return selectTeams(state, auctionId).every(isSquadFull);
}

/** The top bid without the bids that the server has yet to decide. */
export function selectConfirmedTopBid(state: RootState, auctionId: string) {
  const auction = selectIsTopBidConfirmed(state, auctionId)
    ? selectAuction(state, auctionId)
    : selectConfirmedState(state, auctionId)?.auction;
  return auction?.topBid ?? null;
}

/** Undefined while the top bid is a prediction, because a device cannot tell who won a tie. */
export function selectLeadingTeam(state: RootState, auctionId: string) {
  if (!selectIsTopBidConfirmed(state, auctionId)) return undefined;
  return selectTeam(state, auctionId, selectAuction(state, auctionId)?.topBid?.teamId);
}

export function selectLatestBuyer(state: RootState, auctionId: string) {
  return selectTeam(state, auctionId, selectAuction(state, auctionId)?.latestLot?.soldToTeamId);
}

export function selectHasOwnBidOnLot(state: RootState, auctionId: string): boolean {
  const teamId = selectOwnTeam(state, auctionId)?.id;
  return selectBidHistory(state, auctionId).some(bid => bid.teamId === teamId);
}

/** A device holds only the recent bids, so the server can still refuse a change of team. */
export function selectIsOwnTeamLocked(state: RootState, auctionId: string): boolean {
  const teamId = selectOwnTeam(state, auctionId)?.id;
  return Object.values(selectConfirmedState(state, auctionId)?.bids ?? {}).some(
    bid => bid.userId === state.session.userId && bid.teamId === teamId,
  );
}

export function selectCanCorrectSales(state: RootState, auctionId: string): boolean {
  return selectIsHost(state, auctionId) && selectAuction(state, auctionId)?.status !== 'cancelled';
}

/** Null for a disconnected guest, who cannot tell whether a bid has extended the countdown. */
export function selectKnownDeadline(state: RootState, auctionId: string): number | null {
  if (!selectIsHost(state, auctionId) && !selectIsFresh(state, auctionId)) return null;
  return selectAuction(state, auctionId)?.lotEndsAt ?? null;
}

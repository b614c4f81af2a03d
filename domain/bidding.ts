import { maxBy } from 'es-toolkit';
import { AuctionDraft } from './AuctionDraft';
import { getOpenLot, type AuctionState } from './auctionState';
import { extendDeadline } from './countdown';
import { createRefusal, SUCCESS, type Result } from './result';
import type { Auction } from './schemas/auction';
import type { Bid, BidRejectReason } from './schemas/bid';
import type { Team } from './schemas/team';

/** The rules refuse a bid that reaches Firestore later than this after it was placed. */
export const BID_DELIVERY_TIMEOUT_MS = 5000;

type BiddingState = Pick<AuctionState, 'auction' | 'teams'>;
type BidRequest = Pick<Bid, 'lotId' | 'round' | 'teamId' | 'kind' | 'amount' | 'serverTime'> &
  Partial<Pick<Bid, 'isEnteredByHost'>>;

export function getIncrement(auction: Auction, topAmount: number): number {
  const reachedTiers = auction.incrementTiers.filter(tier => tier.fromAmount <= topAmount);
  return maxBy(reachedTiers, tier => tier.fromAmount)?.increment ?? auction.increment;
}

export function getMinBid(auction: Auction): number {
  const basePrice = getOpenLot(auction)?.basePrice ?? 0;
  if (!auction.topBid) return basePrice;
  const topAmount = auction.topBid.amount;
  return Math.max(basePrice, topAmount + getIncrement(auction, topAmount));
}

/** The amount that `team` must keep to fill its squad after winning one more lot. */
function getReservation(auction: Auction, team: Team): number {
  const reservedSlotCount = (team.minSquad ?? team.maxSquad) - team.squadCount - 1;
  return Math.max(0, reservedSlotCount) * auction.minPendingBasePrice;
}

export function getRemainingBudget(team: Pick<Team, 'budget' | 'spent'>): number {
  return team.budget - team.spent;
}

export function isSquadFull(team: Pick<Team, 'squadCount' | 'maxSquad'>): boolean {
  return team.squadCount >= team.maxSquad;
}

export function getMaxBid(auction: Auction, team: Team): number {
  if (isSquadFull(team)) return 0;
  return Math.max(0, getRemainingBudget(team) - getReservation(auction, team));
}

function isLotOpenForBid(auction: Auction, bid: BidRequest): boolean {
  const lot = getOpenLot(auction);
  if (auction.status !== 'live' || lot?.id !== bid.lotId || lot.round !== bid.round) return false;
  // A bid entered by the host ignores the deadline, so that it survives an offline replay.
  if (bid.isEnteredByHost || auction.lotEndsAt === null) return true;
  return bid.serverTime <= auction.lotEndsAt;
}

export function validateBid(
  { auction, teams }: BiddingState,
  bid: BidRequest,
): Result<BidRejectReason> {
  const team = teams[bid.teamId];
  if (!isLotOpenForBid(auction, bid)) return createRefusal('lot not open');
  if (!team) return createRefusal('team not found');
  if (isSquadFull(team)) return createRefusal('squad full');
  if (auction.topBid?.teamId === team.id) return createRefusal('already top bid');
  if (auction.skippedTeamIds.includes(team.id)) return createRefusal('already skipped');
  if (bid.kind === 'skip') {
    return auction.format === 'number' ? SUCCESS : createRefusal('skip not allowed');
  }
  if (bid.amount > getMaxBid(auction, team)) return createRefusal('insufficient budget');
  if (bid.amount < getMinBid(auction)) {
    return createRefusal(auction.topBid ? 'outbid' : 'below base price');
  }
  return SUCCESS;
}

/** Records `bid` as accepted. The caller has validated it. */
export function acceptBid(draft: AuctionDraft, bid: Bid): void {
  const { topBid, skippedTeamIds, lotEndsAt } = draft.auction;
  draft.setBid({ ...bid, state: 'accepted', previousTopBid: topBid });
  if (bid.kind === 'skip') {
    draft.updateAuction({ skippedTeamIds: [...skippedTeamIds, bid.teamId] });
  } else {
    draft.updateAuction({
      topBid: { bidId: bid.id, teamId: bid.teamId, amount: bid.amount },
      lotEndsAt: extendDeadline(lotEndsAt, bid.serverTime),
    });
  }
}

/** Accepts or rejects each of `pendingBids`, which are in order of arrival at the server. */
export function decideBids(state: AuctionState, pendingBids: readonly Bid[]): AuctionState {
  const draft = new AuctionDraft(state);
  for (const bid of pendingBids) {
    const result = validateBid(draft.state, bid);
    if (result.ok) {
      acceptBid(draft, bid);
    } else {
      draft.setBid({ ...bid, state: 'rejected', rejectReason: result.reason });
    }
  }
  return draft.state;
}

/** True when a team has skipped the open lot and no team but the leader can still bid on it. */
export function haveAllRivalsSkipped({ auction, teams }: BiddingState): boolean {
  if (auction.skippedTeamIds.length === 0) return false;
  const minBid = getMinBid(auction);
  return Object.values(teams).every(
    team =>
      team.id === auction.topBid?.teamId ||
      auction.skippedTeamIds.includes(team.id) ||
      isSquadFull(team) ||
      getMaxBid(auction, team) < minBid,
  );
}

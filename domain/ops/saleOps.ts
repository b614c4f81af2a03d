import { getOpenLot, type AuctionState } from '../auctionState';
import { getMaxBid, haveAllRivalsSkipped } from '../bidding';
import { createRefusal, SUCCESS } from '../result';
import type { Auction } from '../schemas/auction';
import type { TopBid } from '../schemas/bid';
import {
  markLotsUnsold,
  returnLotsToPool,
  sellLot,
  subtractPurchase,
  validatePurchase,
} from './sales';
import type { OpHandler, OpOutcome } from './types';

function isUnseenBidLeading({ topBid }: Auction, seenTopBid: TopBid | null, hostPrice: number) {
  return topBid !== null && topBid.bidId !== seenTopBid?.bidId && topBid.amount >= hostPrice;
}

function isCloseDue(state: AuctionState, now: number): boolean {
  const { status, lotEndsAt } = state.auction;
  if (status !== 'live') return false;
  return (lotEndsAt !== null && lotEndsAt <= now) || haveAllRivalsSkipped(state);
}

function validateSaleToSeenBid(state: AuctionState, seenTopBid: TopBid): OpOutcome {
  const team = state.teams[seenTopBid.teamId];
  const outcome = validatePurchase(team, seenTopBid.amount);
  if (!team || !outcome.ok || state.auction.topBid?.bidId === seenTopBid.bidId) return outcome;

  // The server rejected or undid the seen bid, so the sale has not passed bid validation.
  if (state.bids[seenTopBid.bidId]?.rejectReason === 'undone') return createRefusal('undone');
  if (seenTopBid.amount > getMaxBid(state.auction, team)) {
    return createRefusal('insufficient budget');
  }
  return SUCCESS;
}

export const closeLot: OpHandler<'closeLot'> = (draft, op, { now }) => {
  const { seenTopBid, trigger } = op;
  const lot = getOpenLot(draft.auction);
  if (lot?.id !== op.lotId || lot.round !== op.round) return createRefusal('lot not open');

  const hasUnseenBid = isUnseenBidLeading(draft.auction, seenTopBid, seenTopBid?.amount ?? 0);
  if (hasUnseenBid && (trigger !== 'automatic' || op.isIssuedOffline)) {
    return createRefusal('unseen bid');
  }
  if (trigger === 'automatic' && (hasUnseenBid || !isCloseDue(draft.state, now))) {
    return createRefusal('close not due');
  }
  if (trigger === 'sold' && !seenTopBid) return createRefusal('no bid');

  if (trigger === 'unsold' || !seenTopBid) {
    markLotsUnsold(draft, [lot], op.issuedAt);
    return SUCCESS;
  }
  const outcome = validateSaleToSeenBid(draft.state, seenTopBid);
  if (outcome.ok) {
    sellLot(draft, lot, { teamId: seenTopBid.teamId, price: seenTopBid.amount }, op.issuedAt);
  } else {
    returnLotsToPool(draft, [lot]);
  }
  return outcome;
};

export const assignLot: OpHandler<'assignLot'> = (draft, op) => {
  const lot = draft.state.lots[op.lotId];
  if (!lot) return createRefusal('lot not found');
  if (lot.status === 'sold') return createRefusal('lot already sold');
  if (lot.round !== op.round) return createRefusal('lot round changed');
  if (lot.status === 'open' && isUnseenBidLeading(draft.auction, op.seenTopBid, op.price)) {
    return createRefusal('unseen bid');
  }

  const outcome = validatePurchase(draft.state.teams[op.teamId], op.price);
  if (outcome.ok) {
    sellLot(draft, lot, op, op.issuedAt);
  } else if (lot.status === 'open') {
    // Left open, the lot would go to an underbidder when the next queued lot opens.
    returnLotsToPool(draft, [lot]);
  }
  return outcome;
};

export const correctSale: OpHandler<'correctSale'> = (draft, op) => {
  const lot = draft.state.lots[op.lotId];
  if (lot?.status !== 'sold') return createRefusal('lot not sold');
  if (lot.round !== op.round) return createRefusal('lot round changed');

  const team = draft.state.teams[op.teamId];
  const outcome = validatePurchase(team && subtractPurchase(team, lot), op.price);
  if (outcome.ok) sellLot(draft, lot, op, lot.closedAt ?? op.issuedAt);
  return outcome;
};

export const returnLot: OpHandler<'returnLot'> = (draft, op) => {
  const lot = draft.state.lots[op.lotId];
  if (lot?.status !== 'sold') return createRefusal('lot not sold');
  if (lot.round !== op.round) return createRefusal('lot round changed');

  // A completed auction has no pool.
  if (draft.auction.status === 'completed') {
    markLotsUnsold(draft, [lot], op.issuedAt);
  } else {
    returnLotsToPool(draft, [lot]);
  }
  return SUCCESS;
};

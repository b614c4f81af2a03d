import { acceptBid, validateBid } from '../bidding';
import { extendDeadline } from '../countdown';
import { createRefusal, SUCCESS } from '../result';
import type { Bid } from '../schemas/bid';
import { closePreviousLot } from './sales';
import type { OpHandler } from './types';

export const openLot: OpHandler<'openLot'> = (draft, op) => {
  const lot = draft.state.lots[op.lotId];
  if (draft.auction.status !== 'live') return createRefusal('auction not live');
  if (lot?.status !== 'pending') return createRefusal('lot not pending');
  if (lot.round !== op.round) return createRefusal('lot round changed');
  const closeOutcome = closePreviousLot(draft, op);
  if (!closeOutcome.ok) return closeOutcome;

  const { isManualClose, timerSec } = draft.auction;
  const openedLot = { ...lot, status: 'open' } as const;
  draft.setLots([openedLot]);
  draft.updateAuction({
    currentLotId: lot.id,
    latestLot: openedLot,
    lotEndsAt: isManualClose ? null : op.issuedAt + timerSec * 1000,
    openedByDeviceId: op.deviceId,
  });
  return SUCCESS;
};

export const placeBidForTeam: OpHandler<'placeBidForTeam'> = (draft, op) => {
  if (draft.state.bids[op.bidId]) return createRefusal('duplicate id');
  const bid: Bid = {
    id: op.bidId,
    auctionId: draft.auction.id,
    lotId: op.lotId,
    round: op.round,
    teamId: op.teamId,
    userId: draft.auction.hostId,
    kind: op.kind,
    amount: op.amount,
    clientTime: op.issuedAt,
    serverTime: op.issuedAt,
    state: 'pending',
    rejectReason: null,
    isEnteredByHost: true,
    previousTopBid: null,
  };
  const outcome = validateBid(draft.state, bid);
  if (outcome.ok) acceptBid(draft, bid);
  return outcome;
};

export const undoBid: OpHandler<'undoBid'> = (draft, op) => {
  if (draft.auction.topBid?.bidId !== op.bidId) return createRefusal('bid not leading');
  const bid = draft.state.bids[op.bidId];
  if (!bid) return createRefusal('bid not found');

  draft.setBid({ ...bid, state: 'rejected', rejectReason: 'undone' });
  draft.updateAuction({
    topBid: bid.previousTopBid,
    lotEndsAt: extendDeadline(draft.auction.lotEndsAt, op.issuedAt),
  });
  return SUCCESS;
};

import type { Bid, BidRejectReason } from '../../../domain/schemas/bid';
import type { RootState } from '../types';
import { selectConfirmedState } from './opQueueSelectors';

export type BidDecision = 'accepted' | BidRejectReason;

/** The server's decision on a bid of this device, or null while it is unknown. */
export function selectBidDecision(
  state: RootState,
  sentBid: Pick<Bid, 'id' | 'auctionId' | 'lotId' | 'kind' | 'amount'>,
): BidDecision | null {
  const confirmedState = selectConfirmedState(state, sentBid.auctionId);
  if (!confirmedState) return null;
  const bid = confirmedState.bids[sentBid.id];
  if (bid) return bid.state === 'accepted' ? 'accepted' : bid.rejectReason;

  // A large burst pushes a bid out of the recent bids before it is decided.
  const { topBid, currentLotId } = confirmedState.auction;
  if (!topBid || currentLotId !== sentBid.lotId || sentBid.kind === 'skip') return null;
  if (topBid.bidId === sentBid.id) return 'accepted';
  return topBid.amount >= sentBid.amount ? 'outbid' : null;
}

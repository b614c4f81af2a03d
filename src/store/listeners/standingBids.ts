import type { AuctionState } from '../../../domain/auctionState';

const MAX_STANDING_BID_COUNT = 100;

/**
 * The bids of `state`, plus the standing bids on its open lot that have left the listener's window.
 * They are found from the top bid backwards, so a bid that was undone out of sight is not kept.
 */
export function retainStandingBids(state: AuctionState, previousBids: AuctionState['bids']) {
  const bids = { ...state.bids };
  let topBid = state.auction.topBid;
  for (let bidCount = 0; topBid && bidCount < MAX_STANDING_BID_COUNT; bidCount += 1) {
    const bid = bids[topBid.bidId] ?? previousBids[topBid.bidId];
    if (bid?.state !== 'accepted') break;
    bids[bid.id] = bid;
    topBid = bid.previousTopBid;
  }
  return bids;
}

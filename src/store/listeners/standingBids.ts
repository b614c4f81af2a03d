import { sortBy, takeRight } from 'es-toolkit';
import { indexById, type AuctionState } from '../../../domain/auctionState';
import type { Auction } from '../../../domain/schemas/auction';
import type { Bid } from '../../../domain/schemas/bid';

const MAX_RETAINED_BID_COUNT = 100;

function isStanding(bid: Bid, { latestLot, currentLotId, topBid }: Auction): boolean {
  if (bid.state !== 'accepted' || bid.lotId !== latestLot?.id || bid.round !== latestLot.round) {
    return false;
  }
  // On the open lot, an accepted bid above the top bid has since been undone.
  return bid.kind === 'skip' || currentLotId === null || bid.amount <= (topBid?.amount ?? -1);
}

/** Adds to `state` the latest lot's standing bids that have left the listener's window. */
export function retainStandingBids(state: AuctionState, previous: AuctionState): AuctionState {
  const standingBids = Object.values(previous.bids)
    .map((bid): Bid => {
      // The losers of a large tie push the winner out of the window before it is decided.
      const hasWon = bid.state === 'pending' && bid.id === state.auction.topBid?.bidId;
      return hasWon ? { ...bid, state: 'accepted', previousTopBid: previous.auction.topBid } : bid;
    })
    .filter(bid => isStanding(bid, state.auction));
  const retainedBids = takeRight(sortBy(standingBids, ['serverTime']), MAX_RETAINED_BID_COUNT);
  return { ...state, bids: { ...indexById(retainedBids), ...state.bids } };
}

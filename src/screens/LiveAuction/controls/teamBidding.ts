import { getOpenLot } from '../../../../domain/auctionState';
import { getIncrement, getMinBid, validateBid } from '../../../../domain/bidding';
import type { Auction } from '../../../../domain/schemas/auction';
import type { BidRejectReason } from '../../../../domain/schemas/bid';
import type { Team } from '../../../../domain/schemas/team';

const UNUSUAL_BID_RATIO = 2;
const UNUSUAL_BID_INCREMENT_COUNT = 5;

/** Why `team` cannot bid `amount` on the open lot, whatever the deadline; null if it can. */
export function getBidRefusal(
  auction: Auction,
  team: Team,
  amount = getMinBid(auction),
): BidRejectReason | null {
  const lot = getOpenLot(auction);
  if (!lot) return 'lot not open';
  const result = validateBid(
    { auction, teams: { [team.id]: team } },
    { lotId: lot.id, round: lot.round, teamId: team.id, kind: 'bid', amount, serverTime: 0 },
  );
  return result.ok ? null : result.reason;
}

/** True for an amount that may be a typing error, such as an extra digit. */
export function isFarAboveMinBid(auction: Auction, amount: number): boolean {
  const minBid = getMinBid(auction);
  return (
    amount > minBid * UNUSUAL_BID_RATIO &&
    amount > minBid + getIncrement(auction, minBid) * UNUSUAL_BID_INCREMENT_COUNT
  );
}

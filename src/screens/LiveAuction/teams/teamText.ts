import { formatAuctionAmount } from '../../../../domain/amountFormat';
import { hasEnded } from '../../../../domain/auctionState';
import { getMaxBid, isSquadFull } from '../../../../domain/bidding';
import type { Auction } from '../../../../domain/schemas/auction';
import type { Team } from '../../../../domain/schemas/team';

/** "Max bid 3,350", why the team cannot bid, or after the auction what it spent. */
export function describeBidLimit(auction: Auction, team: Team): string {
  if (hasEnded(auction)) return `Spent ${formatAuctionAmount(team.spent, auction.unit)}`;
  if (isSquadFull(team)) return 'Squad full';
  if (auction.skippedTeamIds.includes(team.id)) return 'Skipped';
  return `Max bid ${formatAuctionAmount(getMaxBid(auction, team), auction.unit)}`;
}

/** `leadingTeam` is undefined while the top bid is unconfirmed. */
export function describeLeader({ topBid }: Auction, leadingTeam: Team | undefined): string {
  return leadingTeam?.name ?? (topBid ? 'Confirming…' : 'No bids yet');
}

/** A placeholder team has its owner's name, which is not repeated. */
export function describeOwner({ name, ownerName }: Team): string {
  return ownerName === name ? 'Joined' : (ownerName ?? 'No owner');
}

/** Drops a leading "Team" or "The", which would be all that a narrow button shows. */
export function shortenTeamName(name: string): string {
  return name.replace(/^(team|the) /i, '');
}

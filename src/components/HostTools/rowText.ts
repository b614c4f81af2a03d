import { compact } from 'es-toolkit';
import { formatAuctionAmount } from '../../../domain/amountFormat';
import type { DocumentsById } from '../../../domain/auctionState';
import { getRemainingBudget, isSquadFull } from '../../../domain/bidding';
import type { Auction } from '../../../domain/schemas/auction';
import type { Lot, LotStatus } from '../../../domain/schemas/lot';
import type { Team } from '../../../domain/schemas/team';
import { FORMAT_WORDING, formatCount } from '../../../domain/wording';

const STATUS_LABELS: Partial<Record<LotStatus, string>> = { open: 'Bidding now', unsold: 'Unsold' };

/** "Unsold · Batter". A sold lot names its buyer if that team is in `teamsById`. */
export function describeLot(lot: Lot, teamsById: DocumentsById<Team> = {}): string {
  const statusText = lot.soldToTeamId
    ? teamsById[lot.soldToTeamId]?.name
    : STATUS_LABELS[lot.status];
  return compact([statusText, lot.role]).join(' · ');
}

/** "700 left · 1 of 3 players", or why the team cannot buy. */
export function describeBuyer(auction: Auction, team: Team): string {
  const squadSize = formatCount(team.maxSquad, FORMAT_WORDING[auction.format].lotNoun);
  const remainingBudget = formatAuctionAmount(getRemainingBudget(team), auction.unit);
  const status = isSquadFull(team) ? 'Squad full' : `${remainingBudget} left`;
  return `${status} · ${team.squadCount} of ${squadSize}`;
}

/** "30 s", "2 min", or "Off" with manual close. */
export function describeBidTimer({ isManualClose, timerSec }: Auction): string {
  if (isManualClose) return 'Off';
  return timerSec % 60 === 0 ? `${timerSec / 60} min` : `${timerSec} s`;
}

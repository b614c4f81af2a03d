import type { DocumentsById } from '../../../../domain/auctionState';
import type { Lot, LotStatus } from '../../../../domain/schemas/lot';
import type { Team } from '../../../../domain/schemas/team';

const STATUS_LABELS: Partial<Record<LotStatus, string>> = { open: 'Bidding now', unsold: 'Unsold' };

/** The buyer or the status of a lot that has left the pool, and its role: "Unsold · Batter". */
export function describeLot(lot: Lot, teamsById: DocumentsById<Team> = {}): string {
  const statusText = lot.soldToTeamId
    ? teamsById[lot.soldToTeamId]?.name
    : STATUS_LABELS[lot.status];
  return [statusText, lot.role].filter(Boolean).join(' · ');
}

import type { AuctionDraft } from '../AuctionDraft';
import { getOpenLot } from '../auctionState';
import { getRemainingBudget, isSquadFull } from '../bidding';
import { createRefusal, SUCCESS } from '../result';
import type { Lot } from '../schemas/lot';
import type { Team } from '../schemas/team';
import type { OpOutcome } from './types';

export interface Sale {
  teamId: string;
  price: number;
}

const NOT_SOLD = { soldToTeamId: null, soldPrice: null } as const;

/** Checks squad size and budget, but not the reservation. */
export function validatePurchase(team: Team | undefined, price: number): OpOutcome {
  if (!team) return createRefusal('team not found');
  if (isSquadFull(team)) return createRefusal('squad full');
  if (price > getRemainingBudget(team)) return createRefusal('insufficient budget');
  return SUCCESS;
}

/** Returns `team` as it would be without its purchase of `lot`. */
export function subtractPurchase(team: Team, lot: Lot): Team {
  if (lot.soldToTeamId !== team.id || lot.soldPrice === null) return team;
  return { ...team, spent: team.spent - lot.soldPrice, squadCount: team.squadCount - 1 };
}

/** Refunds the buyer of a sold lot, or ends the bidding on an open one. */
function releaseLot(draft: AuctionDraft, lot: Lot): void {
  const buyer = lot.soldToTeamId && draft.state.teams[lot.soldToTeamId];
  if (buyer) draft.setTeam(subtractPurchase(buyer, lot));
  if (draft.auction.currentLotId === lot.id) {
    draft.updateAuction({
      currentLotId: null,
      topBid: null,
      skippedTeamIds: [],
      lotEndsAt: null,
      pausedRemainingMs: null,
    });
  }
}

/** Sells `lot`, replacing any earlier sale of it. The caller has validated the purchase. */
export function sellLot(draft: AuctionDraft, lot: Lot, sale: Sale, closedAt: number): void {
  releaseLot(draft, lot);
  const team = draft.state.teams[sale.teamId];
  if (!team) throw new Error(`teamId=${sale.teamId} not found in auctionId=${lot.auctionId}`);
  draft.setTeam({ ...team, spent: team.spent + sale.price, squadCount: team.squadCount + 1 });
  draft.setLots([
    { ...lot, status: 'sold', soldToTeamId: team.id, soldPrice: sale.price, closedAt },
  ]);
}

export function markLotsUnsold(draft: AuctionDraft, lots: Lot[], closedAt: number): void {
  lots.forEach(lot => releaseLot(draft, lot));
  draft.setLots(lots.map(lot => ({ ...lot, ...NOT_SOLD, status: 'unsold', closedAt })));
}

export function returnLotsToPool(draft: AuctionDraft, lots: Lot[]): void {
  lots.forEach(lot => releaseLot(draft, lot));
  draft.setLots(
    lots.map(lot => ({
      ...lot,
      ...NOT_SOLD,
      status: 'pending',
      round: lot.round + 1,
      closedAt: null,
    })),
  );
}

/** Closes a lot that is still open to its top bid, if it is the one that the op names. */
export function closePreviousLot(
  draft: AuctionDraft,
  { previousLotId, issuedAt }: { previousLotId: string | null; issuedAt: number },
): OpOutcome {
  const lot = getOpenLot(draft.auction);
  if (!lot) return SUCCESS;
  if (lot.id !== previousLotId) return createRefusal('another lot open');

  const { topBid } = draft.auction;
  if (!topBid) {
    markLotsUnsold(draft, [lot], issuedAt);
  } else if (validatePurchase(draft.state.teams[topBid.teamId], topBid.amount).ok) {
    sellLot(draft, lot, { teamId: topBid.teamId, price: topBid.amount }, issuedAt);
  } else {
    returnLotsToPool(draft, [lot]);
  }
  return SUCCESS;
}

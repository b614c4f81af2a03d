import type { AuctionOp } from '../schemas/op';

/** The lots that `op` names. The server loads only these, not the whole pool. */
export function getReferencedLotIds(op: AuctionOp): string[] {
  if ('lotId' in op) return [op.lotId];
  if ('lotIds' in op) return op.lotIds;
  if (op.type === 'addLots') return op.lots.map(lot => lot.id);
  if (op.type === 'reorderLots') return op.orders.map(({ lotId }) => lotId);
  return [];
}

export function getReferencedBidIds(op: AuctionOp): string[] {
  if ('bidId' in op) return [op.bidId];
  if (op.type === 'closeLot' && op.seenTopBid) return [op.seenTopBid.bidId];
  return [];
}

/** The teams whose owner `op` may change. */
export function getReassignedTeamIds(op: AuctionOp): string[] {
  const isReassigning =
    op.type === 'removeTeam' || op.type === 'releaseTeam' || op.type === 'takeTeam';
  return isReassigning ? [op.teamId] : [];
}

import { uniq } from 'es-toolkit';
import type { AuctionDraft } from '../AuctionDraft';
import { getLotCount } from '../auctionState';
import { MAX_LOT_COUNT } from '../limits';
import { LOT_ORDER_GAP } from '../lotOrder';
import { createRefusal, SUCCESS } from '../result';
import type { LotDetails, LotStatus } from '../schemas/lot';
import { returnLotsToPool } from './sales';
import type { OpHandler } from './types';

type NewLot = LotDetails & { id: string; imageId?: string | null };

function getLotsWithStatus(draft: AuctionDraft, lotIds: string[], status: LotStatus) {
  return uniq(lotIds)
    .flatMap(lotId => draft.state.lots[lotId] ?? [])
    .filter(lot => lot.status === status);
}

export function appendLots(draft: AuctionDraft, newLots: NewLot[]): void {
  const { auction } = draft;
  draft.setLots(
    newLots.map((details, index) => ({
      ...details,
      auctionId: auction.id,
      kind: auction.format,
      order: auction.maxLotOrder + (index + 1) * LOT_ORDER_GAP,
      status: 'pending',
      round: 1,
      originalBasePrice: null,
      soldToTeamId: null,
      soldPrice: null,
      closedAt: null,
      imageId: details.imageId ?? null,
    })),
  );
}

export const addLots: OpHandler<'addLots'> = (draft, op) => {
  const { auction, lots } = draft.state;
  if (getLotCount(auction) + op.lots.length > MAX_LOT_COUNT) {
    return createRefusal('lot count limit');
  }
  const unusedIds = uniq(op.lots.map(lot => lot.id)).filter(lotId => !lots[lotId]);
  if (unusedIds.length < op.lots.length) return createRefusal('duplicate id');

  appendLots(draft, op.lots);
  return SUCCESS;
};

export const updateLot: OpHandler<'updateLot'> = (draft, { lotId, changes }) => {
  const lot = draft.state.lots[lotId];
  if (!lot) return createRefusal('lot not found');
  const updatedLot = { ...lot, ...changes };
  const isRepriced = updatedLot.basePrice !== lot.basePrice;
  if (isRepriced && lot.status === 'open') return createRefusal('lot is open');
  draft.setLots([isRepriced ? { ...updatedLot, originalBasePrice: null } : updatedLot]);
  return SUCCESS;
};

/** Lots that have left the pool in the meantime are skipped. */
export const repriceLots: OpHandler<'repriceLots'> = (draft, { lotIds, basePrice }) => {
  const pendingLots = getLotsWithStatus(draft, lotIds, 'pending');
  if (pendingLots.length === 0) return createRefusal('lot not pending');
  draft.setLots(pendingLots.map(lot => ({ ...lot, basePrice, originalBasePrice: null })));
  return SUCCESS;
};

export const removeLots: OpHandler<'removeLots'> = (draft, { lotIds }) => {
  const statuses = lotIds.map(lotId => draft.state.lots[lotId]?.status);
  if (statuses.includes('open')) return createRefusal('lot is open');
  if (statuses.includes('sold')) return createRefusal('lot already sold');
  draft.deleteLots(lotIds);
  return SUCCESS;
};

/** Lots that another device removed in the meantime are skipped. */
export const reorderLots: OpHandler<'reorderLots'> = (draft, { orders }) => {
  draft.setLots(
    orders.flatMap(({ lotId, order }) => {
      const lot = draft.state.lots[lotId];
      return lot ? [{ ...lot, order }] : [];
    }),
  );
  return SUCCESS;
};

/** Returns unsold lots to the end of the pool. */
export const reofferLots: OpHandler<'reofferLots'> = (draft, { lotIds, maxBasePrice }) => {
  const unsoldLots = getLotsWithStatus(draft, lotIds, 'unsold');
  if (unsoldLots.length === 0) return createRefusal('lot not unsold');

  returnLotsToPool(
    draft,
    unsoldLots.map((lot, index) => ({
      ...lot,
      basePrice: Math.min(lot.basePrice, maxBasePrice ?? lot.basePrice),
      originalBasePrice: lot.originalBasePrice ?? lot.basePrice,
      order: draft.auction.maxLotOrder + (index + 1) * LOT_ORDER_GAP,
    })),
  );
  return SUCCESS;
};

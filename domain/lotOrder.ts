import type { Lot } from './schemas/lot';
import type { OpOfType } from './schemas/op';

/** The gap between consecutive `order` values, which lets a move rewrite only the moved lot. */
export const LOT_ORDER_GAP = 1024;

type LotOrders = OpOfType<'reorderLots'>['orders'];

/** The `orders` of a reorderLots op that puts `lots` in the given sequence. */
export function getOrdersForSequence(lots: readonly Lot[]): LotOrders {
  return lots.flatMap((lot, index) => {
    const order = (index + 1) * LOT_ORDER_GAP;
    return order === lot.order ? [] : [{ lotId: lot.id, order }];
  });
}

/** The `orders` of a reorderLots op that moves one of `sortedLots` to `toIndex`. */
export function getOrdersForMove(
  sortedLots: readonly Lot[],
  fromIndex: number,
  toIndex: number,
): LotOrders {
  const movedLot = sortedLots[fromIndex];
  if (!movedLot || fromIndex === toIndex) return [];
  const lots = sortedLots.filter(lot => lot !== movedLot);
  const previousOrder = lots[toIndex - 1]?.order;
  const nextOrder = lots[toIndex]?.order;
  const lowerBound = previousOrder ?? (nextOrder ?? 0) - 2 * LOT_ORDER_GAP;
  const upperBound = nextOrder ?? lowerBound + 2 * LOT_ORDER_GAP;
  if (upperBound - lowerBound > 1) {
    return [{ lotId: movedLot.id, order: Math.floor((lowerBound + upperBound) / 2) }];
  }
  lots.splice(toIndex, 0, movedLot);
  return getOrdersForSequence(lots);
}

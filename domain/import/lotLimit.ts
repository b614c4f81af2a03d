import { formatInteger } from '../amountFormat';
import { MAX_LOT_COUNT } from '../limits';
import { getRefusalMessage } from '../refusals';
import type { AuctionFormat } from '../schemas/lot';

/** Null if the auction has room for `newLotCount` more lots. */
export function getLotLimitMessage(
  newLotCount: number,
  existingLotCount: number,
  format: AuctionFormat,
): string | null {
  const excessCount = newLotCount + existingLotCount - MAX_LOT_COUNT;
  if (excessCount <= 0) return null;
  return `${getRefusalMessage('lot count limit', format)}. Remove ${formatInteger(excessCount)} from this list`;
}

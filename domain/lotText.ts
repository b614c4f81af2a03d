import { formatAuctionAmount } from './amountFormat';
import type { AmountUnit } from './schemas/auction';
import type { Lot } from './schemas/lot';

const MIN_NOTABLE_PRICE_RATIO = 1.5;

/** Changes with each lot, and with each new round of the same lot. */
export function getLotRoundKey(lot: Pick<Lot, 'id' | 'round'>): string {
  return `${lot.id}/${lot.round}`;
}

/** "Arjun Mehta", or "Number 7". */
export function getLotTitle(lot: Pick<Lot, 'kind' | 'label'>): string {
  return lot.kind === 'number' ? `Number ${lot.label}` : lot.label;
}

export function describeResult(lot: Lot, buyerName: string | undefined, unit: AmountUnit): string {
  if (lot.soldPrice === null) return `${getLotTitle(lot)} is unsold`;
  return `${getLotTitle(lot)} sold to ${buyerName} for ${formatAuctionAmount(lot.soldPrice, unit)}`;
}

/** "2.5× base price", rounded down; null for a price that is close to the base price. */
export function formatPriceRatio({ soldPrice, basePrice }: Pick<Lot, 'soldPrice' | 'basePrice'>) {
  if (soldPrice === null || basePrice === 0) return null;
  const ratio = Math.floor((soldPrice * 10) / basePrice) / 10;
  return ratio < MIN_NOTABLE_PRICE_RATIO ? null : `${ratio}× base price`;
}

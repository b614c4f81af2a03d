import { compact, uniq } from 'es-toolkit';
import { z } from 'zod';
import { amountTextSchema } from '../../../domain/amountParsing';
import { MAX_LOT_COUNT } from '../../../domain/limits';
import { getRefusalMessage } from '../../../domain/refusals';
import type { Auction } from '../../../domain/schemas/auction';
import { lotDetailsSchema, type Lot } from '../../../domain/schemas/lot';
import { allowEmptyText, integerTextSchema } from '../Input/fieldSchemas';

const MAX_ROLE_SUGGESTION_COUNT = 6;

const { label, role, basePrice } = lotDetailsSchema.shape;

export const lotFormSchema = z.object({
  label,
  role: allowEmptyText(role.unwrap()),
  basePrice: amountTextSchema.pipe(basePrice),
});

export function createNumbersFormSchema(existingLotCount: number) {
  const countSchema = z
    .number()
    .min(1, 'Enter 1 or more')
    .max(MAX_LOT_COUNT - existingLotCount, getRefusalMessage('lot count limit', 'number'));
  return lotFormSchema
    .pick({ basePrice: true })
    .extend({ count: integerTextSchema.pipe(countSchema) });
}

/** Lots are usually entered in groups of one price, so a new one starts from the last lot's. */
export function getDefaultBasePrice(auction: Auction, sortedLots: readonly Lot[]): number {
  return sortedLots.at(-1)?.basePrice ?? auction.increment;
}

export function getRoleSuggestions(lots: readonly Lot[]): string[] {
  return uniq(compact(lots.map(lot => lot.role))).slice(0, MAX_ROLE_SUGGESTION_COUNT);
}

import { orderBy, partition } from 'es-toolkit';
import type { Lot } from './schemas/lot';

/** Highest first. Lots of one price keep their sequence, so a shuffle before the sort still counts. */
export function sortLotsByPrice(lots: readonly Lot[]): Lot[] {
  return orderBy(lots, ['basePrice'], ['desc']);
}

/** Alphabetical by role, with lots that have none last. Lots of one role keep their sequence. */
export function sortLotsByRole(lots: readonly Lot[]): Lot[] {
  const [lotsWithRole, otherLots] = partition(lots, lot => lot.role !== null);
  return [...orderBy(lotsWithRole, [lot => lot.role?.toLowerCase()], ['asc']), ...otherLots];
}
